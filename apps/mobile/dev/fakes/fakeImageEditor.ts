import { MAX_IMAGE_SIDE, type ImageEditor } from '@/lib/device/imageEditor';

const SINGLE_PIXEL_JPEG_URI =
  'data:image/jpeg;base64,/9j/2wBDAAYEBQYFBAYGBQYHBwYIChAKCgkJChQODwwQFxQYGBcUFhYaHSUfGhsjHBYWICwgIyYnKSopGR8tMC0oMCUoKSj/2wBDAQcHBwoIChMKChMoGhYaKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCgoKCj/wAARCAABAAEDASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAj/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFQEBAQAAAAAAAAAAAAAAAAAAAwT/xAAUEQEAAAAAAAAAAAAAAAAAAAAA/9oADAMBAAIRAxEAPwClAE5X/9k=';

/** Computes sizes only. A cropped image is a valid JPEG of one pixel. */
export const fakeImageEditor: ImageEditor = {
  rotateClockwise: async ({ uri, width, height }) => ({ uri, width: height, height: width }),
  async cropImage(_image, { width, height }) {
    const scale = Math.min(1, MAX_IMAGE_SIDE / Math.max(width, height));
    return { uri: SINGLE_PIXEL_JPEG_URI, width: Math.round(width * scale), height: Math.round(height * scale) };
  },
};
