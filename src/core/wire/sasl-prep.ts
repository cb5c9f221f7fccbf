import tables from './sasl-prep-tables.json';

const anyOf = (ranges: string) => new RegExp(`[${ranges.replace(/(\w+) ?/g, '\\u{$1}')}]`, 'gu');

/** As PostgreSQL does it: a password that SASLprep (RFC 4013) forbids is used as it was typed. */
export function saslPrep(password: string): string {
  if (/^[\0-\x7f]*$/.test(password)) return password;
  const mapped = password.replace(anyOf(tables.spaces), ' ').replace(anyOf(tables.invisible), '');
  const characters = [...mapped];
  const isRightToLeft = (text = '') => anyOf(tables.rightToLeft).test(text);
  const mixesDirections =
    isRightToLeft(mapped) &&
    (anyOf(tables.leftToRight).test(mapped) ||
      !isRightToLeft(characters[0]) ||
      !isRightToLeft(characters.at(-1)));
  return mapped === '' || anyOf(tables.prohibited).test(mapped) || mixesDirections
    ? password
    : mapped.normalize('NFKC');
}
