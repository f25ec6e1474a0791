import * as ImagePicker from 'expo-image-picker';

import { expoPhotoPicker } from '../photoPicker';

const mockResize = jest.fn();

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate: () => ({
      resize: mockResize,
      renderAsync: async () => ({
        saveAsync: async ({ format }: { format: string }) => ({ uri: `file:///saved.${format}` }),
      }),
    }),
  },
}));

const imagePicker = jest.mocked(ImagePicker);

function mockLibraryPhoto(width: number) {
  const assets = [{ uri: 'file:///original.heic', width, height: width }];
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: false, assets });
}

it('returns a JPEG with the name and bytes() that expo/fetch needs for an upload', async () => {
  mockLibraryPhoto(800);

  const result = await expoPhotoPicker.pickPhoto('library');

  expect(result).toHaveProperty('photo.file.name', 'saved.jpeg');
  expect(result).toHaveProperty('photo.file.bytes', expect.any(Function));
});

it('downscales a large photo', async () => {
  mockLibraryPhoto(8_000);

  await expoPhotoPicker.pickPhoto('library');

  expect(mockResize).toHaveBeenCalledWith({ width: 1280 });
});

it('does not upscale a small photo', async () => {
  mockLibraryPhoto(800);

  await expoPhotoPicker.pickPhoto('library');

  expect(mockResize).not.toHaveBeenCalled();
});

it('reports a cancelled selection', async () => {
  imagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await expoPhotoPicker.pickPhoto('library')).toEqual({ status: 'cancelled' });
});

it('reports a denied camera permission', async () => {
  const response = { granted: false } as ImagePicker.CameraPermissionResponse;
  imagePicker.requestCameraPermissionsAsync.mockResolvedValue(response);

  expect(await expoPhotoPicker.pickPhoto('camera')).toEqual({ status: 'denied' });
});
