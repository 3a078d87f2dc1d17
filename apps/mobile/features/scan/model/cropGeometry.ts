import type { CropRectangle } from '@/lib/device/imageEditor';

export interface Size {
  width: number;
  height: number;
}

export interface Corner {
  isLeft: boolean;
  isTop: boolean;
}

interface Offset {
  x: number;
  y: number;
}

/** 85 × 55 mm. */
export const CARD_ASPECT_RATIO = 85 / 55;
/** An image at least this wide is probably cropped to the card already. */
const MIN_CROPPED_ASPECT_RATIO = 1.45;
const INITIAL_WIDTH_FRACTION = 0.9;

export function getFullCrop({ width, height }: Size): CropRectangle {
  return { left: 0, top: 0, width, height };
}

/** A card-shaped rectangle in the center of the image. */
export function getInitialCrop(image: Size): CropRectangle {
  if (image.width / image.height >= MIN_CROPPED_ASPECT_RATIO) return getFullCrop(image);
  const width = image.width * INITIAL_WIDTH_FRACTION;
  const height = width / CARD_ASPECT_RATIO;
  return { left: (image.width - width) / 2, top: (image.height - height) / 2, width, height };
}

/** Points per pixel at which `image` just fits into `area`. */
export function getFitScale(image: Size, area: Size): number {
  return Math.min(area.width / image.width, area.height / image.height);
}

// Gestures call the following functions on the UI thread. All values are in pixels of the image.

export function moveCrop(crop: CropRectangle, offset: Offset, image: Size): CropRectangle {
  'worklet';
  return {
    ...crop,
    left: Math.max(0, Math.min(crop.left + offset.x, image.width - crop.width)),
    top: Math.max(0, Math.min(crop.top + offset.y, image.height - crop.height)),
  };
}

/** Moves `corner` while the opposite corner stays. The image's edges take precedence over `minSide`. */
export function resizeCrop(
  crop: CropRectangle,
  corner: Corner,
  offset: Offset,
  image: Size,
  minSide: number,
): CropRectangle {
  'worklet';
  const right = crop.left + crop.width;
  const bottom = crop.top + crop.height;
  const draggedWidth = crop.width + (corner.isLeft ? -offset.x : offset.x);
  const draggedHeight = crop.height + (corner.isTop ? -offset.y : offset.y);
  const width = Math.min(Math.max(draggedWidth, minSide), corner.isLeft ? right : image.width - crop.left);
  const height = Math.min(Math.max(draggedHeight, minSide), corner.isTop ? bottom : image.height - crop.top);
  return {
    left: corner.isLeft ? right - width : crop.left,
    top: corner.isTop ? bottom - height : crop.top,
    width,
    height,
  };
}
