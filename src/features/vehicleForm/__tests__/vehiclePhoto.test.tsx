import { screen } from '@testing-library/react-native';

import type { FakeServices } from '../../../../test/fakes/services';
import { pressButton } from '../../../../test/interactions';
import {
  renderEditForm,
  renderFilledCreateForm,
  saveVehicle,
} from '../../../../test/renderVehicleForm';
import { buildVehicleDetail } from '../../../../test/factories/vehicles';
import { mockRoute, mockRouteError } from '../../../../test/server';

const PHOTO_PATH = '/vehicles/vehicle-1/photo';

async function pickPhoto({ photoPicker }: FakeServices, optionName = /Choose from library/) {
  const photo = { uri: 'file:///photo.jpg', file: new Blob(['jpeg']) };
  photoPicker.pickPhoto.mockResolvedValue({ status: 'picked', photo });
  await pressButton(/Add a photo/);
  await pressButton(optionName);
  await screen.findByText('Change photo');
}

async function renderRejectedUpload() {
  mockRouteError('put', PHOTO_PATH, 413, 'photo_too_large');
  const context = await renderFilledCreateForm();
  await pickPhoto(context.services);
  await pressButton('Save vehicle');
  await screen.findByText('The vehicle is saved, but its photo isn’t');
  await screen.findByText('Edit vehicle');
  return context;
}

it.each([
  ['camera', /Take a photo/],
  ['library', /Choose from library/],
])('opens the picker with source=%s', async (source, optionName) => {
  const { services } = await renderEditForm();

  await pickPhoto(services, optionName);

  expect(services.photoPicker.pickPhoto).toHaveBeenCalledWith(source);
});

it('uploads the photo of a new vehicle as multipart data', async () => {
  const uploads = mockRoute('put', PHOTO_PATH);
  const { services } = await renderFilledCreateForm();
  await pickPhoto(services);

  await saveVehicle();

  expect(uploads[0]?.headers.get('Content-Type')).toMatch(/^multipart\/form-data; boundary=/);
});

it('states why an upload was rejected', async () => {
  await renderRejectedUpload();

  expect(screen.getByText(/under 10 MB/)).toBeOnTheScreen();
});

it('does not create the vehicle again when a failed upload is retried', async () => {
  const { createRequests } = await renderRejectedUpload();
  mockRoute('patch', '/vehicles/vehicle-1', buildVehicleDetail());
  const uploads = mockRoute('put', PHOTO_PATH);

  await saveVehicle();

  expect(createRequests).toHaveLength(1);
  expect(uploads).toHaveLength(1);
});

it('deletes a removed photo on save', async () => {
  const deletions = mockRoute('delete', PHOTO_PATH);
  await renderEditForm({ photoUrl: PHOTO_PATH });
  await pressButton(/Change photo/);
  await pressButton(/Remove photo/);
  await screen.findByText('Add a photo');

  await saveVehicle();

  expect(deletions).toHaveLength(1);
});

it('asks for confirmation before discarding a picked photo', async () => {
  const { services } = await renderEditForm();
  await pickPhoto(services);

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('offers the system settings when the camera permission is denied', async () => {
  const { services } = await renderEditForm();
  services.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' });
  await pressButton(/Add a photo/);

  await pressButton(/Take a photo/);

  expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});
