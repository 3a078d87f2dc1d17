import { ImageManipulator, SaveFormat, type ImageManipulatorContext } from 'expo-image-manipulator';

import { MAX_IMAGE_SIDE, type CropRectangle, type ImageEditor } from '../imageEditor';
import type { LocalImage } from '../imagePicker';

const CROPPED_JPEG_QUALITY = 0.85;
/** A rotated image is encoded again when it is cropped. */
const ROTATED_JPEG_QUALITY = 0.95;

async function saveJpeg(context: ImageManipulatorContext, quality: number): Promise<LocalImage> {
  try {
    const bitmap = await context.renderAsync();
    const { uri, width, height } = await bitmap
      .saveAsync({ format: SaveFormat.JPEG, compress: quality })
      .finally(() => bitmap.release());
    return { uri, width, height };
  } finally {
    context.release();
  }
}

function roundIntoRange(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(Math.round(value), minimum), maximum);
}

/** Both platforms reject a rectangle that leaves the image by a fraction of a pixel. */
function clampRectangle(rectangle: CropRectangle, image: LocalImage): CropRectangle {
  const left = roundIntoRange(rectangle.left, 0, image.width - 1);
  const top = roundIntoRange(rectangle.top, 0, image.height - 1);
  const width = roundIntoRange(rectangle.width, 1, image.width - left);
  const height = roundIntoRange(rectangle.height, 1, image.height - top);
  return { left, top, width, height };
}

export const nativeImageEditor: ImageEditor = {
  rotateClockwise: (image) => saveJpeg(ImageManipulator.manipulate(image.uri).rotate(90), ROTATED_JPEG_QUALITY),

  cropImage(image, rectangle) {
    const { left, top, width, height } = clampRectangle(rectangle, image);
    const context = ImageManipulator.manipulate(image.uri).crop({ originX: left, originY: top, width, height });
    if (Math.max(width, height) > MAX_IMAGE_SIDE) {
      context.resize(width >= height ? { width: MAX_IMAGE_SIDE } : { height: MAX_IMAGE_SIDE });
    }
    return saveJpeg(context, CROPPED_JPEG_QUALITY);
  },
};
