import * as ExpoImagePicker from 'expo-image-picker';

import type { ImagePicker } from '../imagePicker';

/** The picker's own crop is always square on iOS, so the app crops. */
const PICKER_OPTIONS: ExpoImagePicker.ImagePickerOptions = { mediaTypes: 'images', allowsEditing: false };

export const nativeImagePicker: ImagePicker = {
  async pickImage(source) {
    // The system photo picker runs outside the app and needs no permission.
    if (source === 'camera' && !(await ExpoImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'permissionDenied' };
    }
    const launchPicker =
      source === 'camera' ? ExpoImagePicker.launchCameraAsync : ExpoImagePicker.launchImageLibraryAsync;
    const asset = (await launchPicker(PICKER_OPTIONS)).assets?.[0];
    if (!asset) return { status: 'cancelled' };
    return { status: 'picked', image: { uri: asset.uri, width: asset.width, height: asset.height } };
  },
};
