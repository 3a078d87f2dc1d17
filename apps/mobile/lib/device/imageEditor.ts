import type { LocalImage } from './imagePicker';

export const MAX_IMAGE_SIDE = 1600;

/** In pixels of the image. */
export interface CropRectangle {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface ImageEditor {
  rotateClockwise(image: LocalImage): Promise<LocalImage>;
  /** Returns a temporary JPEG whose longest side is at most `MAX_IMAGE_SIDE`. */
  cropImage(image: LocalImage, rectangle: CropRectangle): Promise<LocalImage>;
}
