export interface LocalImage {
  uri: string;
  width: number;
  height: number;
}

export type ImageSource = 'camera' | 'library';

export type ImagePickResult = { status: 'picked'; image: LocalImage } | { status: 'cancelled' | 'permissionDenied' };

export interface ImagePicker {
  pickImage(source: ImageSource): Promise<ImagePickResult>;
}
