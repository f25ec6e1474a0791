import { launchImageLibraryAsync } from 'expo-image-picker';

import type { PhotoPicker } from '../../src/services/device/types';

/** Opens the browser's file chooser for both sources. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const asset = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets?.[0];
    if (!asset?.file) return { status: 'cancelled' };
    return { status: 'picked', photo: { uri: asset.uri, file: asset.file } };
  },
};
