import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '../../src/services/device/types';

/** Opens the browser's file chooser for both sources. The camera permission is the scanner's. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    const isCameraBlocked = window.fakeServices.qrScanner.permission === 'blocked';
    if (source === 'camera' && isCameraBlocked) return { status: 'denied' };
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset?.file) return { status: 'cancelled' };
    return { status: 'picked', photo: { uri: asset.uri, file: asset.file } };
  },
};
