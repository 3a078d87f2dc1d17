/** Android does not report whether the user sent anything, so its result is `unknown`. */
export type ShareResult = 'shared' | 'cancelled' | 'unknown';

export interface SharedFile {
  fileName: string;
  mediaType: string;
  bytes: ArrayBuffer;
}

export interface ShareSheet {
  shareText(text: string): Promise<ShareResult>;
  shareFile(file: SharedFile): Promise<void>;
  copyText(text: string): Promise<void>;
}
