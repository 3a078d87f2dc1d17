export interface TextLine {
  text: string;
  /** In pixels; absent when the recognizer reports no position. */
  frame?: { top: number; left: number; width: number; height: number };
}

export interface TextRecognizer {
  recognizeLines(imageUri: string): Promise<TextLine[]>;
}
