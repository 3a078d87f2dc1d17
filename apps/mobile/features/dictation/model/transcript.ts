/** Appends with one separating space, unless `text` is empty or already ends in white space. */
export function appendTranscript(text: string, transcript: string): string {
  const needsSpace = text !== '' && transcript !== '' && text === text.trimEnd();
  return needsSpace ? `${text} ${transcript}` : text + transcript;
}
