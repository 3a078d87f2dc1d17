import type { Note } from './note';

/** An international or trunk prefix keeps amounts and dates from matching. */
const PHONE_PATTERN = /(?<![\p{L}\d./-])(?:\+|\(?0)\d(?:[ /()-]{0,2}\d){6,14}(?!\d)/u;

export function findPhone({ text }: Note): string | undefined {
  return PHONE_PATTERN.exec(text)?.[0];
}

export function findEmail({ tokens }: Note): string | undefined {
  return tokens.find((token) => /^[^@]+@.{3,200}$/.test(token.text))?.text;
}
