export const quoteIdentifier = (name: string): string => `"${name.replaceAll('"', '""')}"`;

/** Reads the same whether standard_conforming_strings is on or off. */
export function quoteLiteral(text: string): string {
  const quoted = `'${text.replaceAll("'", "''")}'`;
  return text.includes('\\') ? `E${quoted.replaceAll('\\', '\\\\')}` : quoted;
}
