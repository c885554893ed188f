import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';

import type { PhotoPicker } from './types';

/** Shows a terminal's label, and keeps even pure noise under the 10 MB limit. */
const LONGEST_SIDE = 2048;
const JPEG_QUALITY = 0.8;

const urisOf = (result: ImagePicker.ImagePickerResult) =>
  result.assets?.map((asset) => asset.uri) ?? [];

export const photoPicker: PhotoPicker = {
  async pick(source, limit) {
    if (source === 'library') {
      return urisOf(
        await ImagePicker.launchImageLibraryAsync({
          allowsMultipleSelection: limit > 1,
          selectionLimit: limit,
        }),
      );
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? urisOf(await ImagePicker.launchCameraAsync()) : 'denied';
  },

  async shrink(uri) {
    const context = ImageManipulator.manipulate(uri);
    let image = await context.renderAsync();
    if (Math.max(image.width, image.height) > LONGEST_SIDE) {
      const side = image.width > image.height ? 'width' : 'height';
      image.release();
      image = await context.resize({ [side]: LONGEST_SIDE }).renderAsync();
    }
    const saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    image.release();
    context.release();
    return saved.uri;
  },
};
