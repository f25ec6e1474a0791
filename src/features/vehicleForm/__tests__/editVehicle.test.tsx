import { act, fireEvent, screen } from '@testing-library/react-native';
import { delay } from 'msw';

import { pressButton } from '../../../../test/interactions';
import { renderScreen } from '../../../../test/render';
import { renderEditForm, saveVehicle, selectOption } from '../../../../test/renderVehicleForm';
import { mockRoute, mockRouteError } from '../../../../test/server';
import { sendServerMessage } from '../../../../test/socket';
import { VehicleFormScreen } from '../../../screens/VehicleFormScreen';

const RESPONSE_DELAY_MS = 500;
const NO_TERMINAL = { hasTerminal: false, terminalId: null, terminal: null };

it('sends only the changed fields', async () => {
  const { updateRequests } = await renderEditForm();
  fireEvent.changeText(screen.getByLabelText('Plate'), 'TK-2207');

  await saveVehicle();

  expect(updateRequests[0]?.body).toEqual({ plate: 'TK-2207' });
});

it('does not close a screen that opened during the request', async () => {
  const { navigation, serverVehicle } = await renderEditForm();
  mockRoute('patch', '/vehicles/:id', () => delay(RESPONSE_DELAY_MS).then(() => serverVehicle));
  await pressButton('Save vehicle');

  act(() => navigation.navigate('Alarms'));
  await screen.findByText('SW-4821 saved');

  expect(navigation.getCurrentRoute()?.name).toBe('Alarms');
});

describe('after a concurrent edit of another field', () => {
  async function renderConcurrentEdit() {
    const context = await renderEditForm();
    fireEvent.changeText(screen.getByLabelText('Plate'), 'TK-2207');
    context.serverVehicle.speedLimitKmh = 40;
    await sendServerMessage({ type: 'changed', topic: 'vehicles' });
    await screen.findByText('40 km/h');
    return context;
  }

  it('saves the typed value without reverting that edit', async () => {
    const { updateRequests } = await renderConcurrentEdit();

    await saveVehicle();

    expect(updateRequests[0]?.body).toEqual({ plate: 'TK-2207' });
  });

  it('still asks for confirmation before discarding the typed value', async () => {
    await renderConcurrentEdit();

    await pressButton('Back');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('driver', () => {
  it('warns with the member count before a change that ends sharing', async () => {
    await renderEditForm({ shareMemberCount: 2 });

    await selectOption(/Driver/, /Mei Chen/);

    expect(screen.getByText(/2 family members lose access/)).toBeOnTheScreen();
  });

  it.each([
    ['Change driver', { driverId: null }],
    ['Cancel', {}],
  ])('applies the "%s" answer to the warning', async (answer, expectedBody) => {
    const { updateRequests } = await renderEditForm({ shareMemberCount: 2 });
    await selectOption(/Driver/, /No driver/);

    await pressButton(answer);
    await saveVehicle();

    expect(updateRequests[0]?.body).toEqual(expectedBody);
  });

  it('changes without a warning when the vehicle has no share members', async () => {
    await renderEditForm({ shareMemberCount: 0 });

    await selectOption(/Driver/, /Mei Chen/);

    expect(screen.getByRole('button', { name: /Mei Chen/ })).toBeOnTheScreen();
  });
});

describe('terminal', () => {
  it('sends null for a cleared SIM number', async () => {
    const { updateRequests } = await renderEditForm();
    fireEvent.changeText(screen.getByLabelText('SIM number'), '');

    await saveVehicle();

    expect(updateRequests[0]?.body).toEqual({ simNumber: null });
  });

  it('sends the displayed SIM number and install date with a changed terminal ID', async () => {
    const { updateRequests, serverVehicle } = await renderEditForm();
    const { simNumber, installedAt } = serverVehicle.terminal!;
    fireEvent.changeText(screen.getByLabelText('Terminal ID'), '0042');

    await saveVehicle();

    expect(updateRequests[0]?.body).toEqual({ terminalId: '0042', simNumber, installedAt });
  });

  it('detaches after confirmation and clears the terminal ID field', async () => {
    const { updateRequests } = await renderEditForm();
    await pressButton(/So that another vehicle can use it/);

    fireEvent.press(screen.getByLabelText('Detach tracker'));

    await screen.findByText(/No tracker is fitted/);
    expect(updateRequests[0]?.body).toEqual({ terminalId: null });
    expect(screen.getByLabelText('Terminal ID')).toHaveDisplayValue('');
  });

  it('requires no terminal ID for a vehicle whose terminal was detached', async () => {
    const { updateRequests } = await renderEditForm(NO_TERMINAL);
    fireEvent.changeText(screen.getByLabelText('Plate'), 'TK-2207');

    await saveVehicle();

    expect(updateRequests[0]?.body).toEqual({ plate: 'TK-2207' });
  });

  it('omits the empty SIM number when attaching a terminal', async () => {
    const { updateRequests } = await renderEditForm(NO_TERMINAL);
    fireEvent.changeText(screen.getByLabelText('Terminal ID'), '0042');

    await saveVehicle();

    expect(updateRequests[0]?.body).toEqual({ terminalId: '0042', installedAt: null });
  });
});

describe('deletion', () => {
  it('states that the history is deleted too', async () => {
    await renderEditForm();

    await pressButton(/Delete vehicle/);

    expect(screen.getByText(/Its history goes too/)).toBeOnTheScreen();
  });

  it('opens the vehicle list without a discard prompt', async () => {
    const deleteRequests = mockRoute('delete', '/vehicles/vehicle-1');
    const { navigation } = await renderEditForm();
    fireEvent.changeText(screen.getByLabelText('Plate'), 'TK-2207');
    await pressButton(/Delete vehicle/);

    fireEvent.press(screen.getByLabelText('Delete vehicle'));

    await screen.findByText('SW-4821 deleted');
    expect(deleteRequests).toHaveLength(1);
    expect(navigation.getCurrentRoute()?.name).toBe('Tabs');
  });
});

it.each([
  [404, 'not_found', 'Vehicle no longer available'],
  [500, 'internal_error', 'Try again'],
] as const)('replaces the form when loading fails with status=%d', async (status, code, text) => {
  mockRouteError('get', '/vehicles/:id', status, code);

  await renderScreen('VehicleForm', VehicleFormScreen, { params: { vehicleId: 'vehicle-1' } });

  expect(await screen.findByText(text)).toBeOnTheScreen();
});
