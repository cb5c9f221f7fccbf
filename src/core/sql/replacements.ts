export interface Replacement {
  from: number;
  to: number;
  insert: string;
}

/** The replacements are in order, with offsets in the text as it was. */
export function applyReplacements(text: string, replacements: readonly Replacement[]): string {
  let result = '';
  let copiedUpTo = 0;
  for (const { from, to, insert } of replacements) {
    result += text.slice(copiedUpTo, from) + insert;
    copiedUpTo = to;
  }
  return result + text.slice(copiedUpTo);
}
