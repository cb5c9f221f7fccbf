import { partlyReservedWords, reservedWords } from './keywords';

export const quoteIdentifier = (name: string): string => `"${name.replaceAll('"', '""')}"`;

/** Reads the same whether standard_conforming_strings is on or off. */
export function quoteLiteral(text: string): string {
  const quoted = `'${text.replaceAll("'", "''")}'`;
  return text.includes('\\') ? `E${quoted.replaceAll('\\', '\\\\')}` : quoted;
}

export const quoteIfNeeded = (name: string): string =>
  /^[a-z_][a-z0-9_]*$/.test(name) && !reservedWords.has(name) && !partlyReservedWords.has(name)
    ? name
    : quoteIdentifier(name);

export const qualifiedName = (schema: string, name: string): string =>
  `${quoteIfNeeded(schema)}.${quoteIfNeeded(name)}`;
