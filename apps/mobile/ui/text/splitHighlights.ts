import type { NeedKind } from './NeedLabel';

/** UTF-16 offsets; `end` is exclusive. */
export interface Highlight {
  start: number;
  end: number;
  kind: NeedKind;
}

interface TextSegment {
  text: string;
  kind?: NeedKind;
}

/** The segments always concatenate to `text`. Where highlights overlap, the earlier one wins. */
export function splitHighlights(text: string, highlights: Highlight[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const highlight of [...highlights].sort((first, second) => first.start - second.start)) {
    const start = Math.max(highlight.start, offset);
    if (highlight.end <= start) continue;
    segments.push(
      { text: text.slice(offset, start) },
      { text: text.slice(start, highlight.end), kind: highlight.kind },
    );
    offset = highlight.end;
  }
  segments.push({ text: text.slice(offset) });
  return segments.filter((segment) => segment.text !== '');
}
