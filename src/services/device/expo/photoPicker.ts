import { File } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from '../types';

const pickerOptions: ImagePicker.ImagePickerOptions = {
  mediaTypes: 'images',
  quality: 0.6,
  // Without this option iOS returns HEIC files, which the server cannot decode.
  preferredAssetRepresentationMode:
    ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

export const expoPhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's photo library picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'denied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const uri = (await launchPicker(pickerOptions)).assets?.[0]?.uri;
    return uri
      ? { status: 'picked', photo: { uri, file: new File(uri) } }
      : { status: 'cancelled' };
  },
};
