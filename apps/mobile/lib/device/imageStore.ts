/** Durable storage for card images, addressed by a contact's `cardImagePath`. */
export interface ImageStore {
  copyImage(sourceUri: string, fileName: string): Promise<void>;
  writeImage(fileName: string, bytes: ArrayBuffer): Promise<void>;
  /** Null when the file does not exist. */
  readImage(fileName: string): Promise<ArrayBuffer | null>;
  /** Null when the file does not exist. */
  getImageUri(fileName: string): Promise<string | null>;
  listImages(): Promise<string[]>;
  deleteImage(fileName: string): Promise<void>;
}
