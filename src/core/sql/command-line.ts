import { nameOf } from './lexer';

export const commandNames = 'd dt l c copy dv dm ds di dn du df dp dx'.split(' ');

/** Takes one of psql's backslash commands apart. */
export function parseCommand(line: string): { name: string; argument: string } {
  const [, name = '', argument = ''] = /^\\([^\s+;]*)\+?\s*([^]*?)[\s;]*$/.exec(line) ?? [];
  return { name, argument };
}

export const commandWords = (argument: string): string[] =>
  [...argument.matchAll(/"(?:[^"]|"")*"|'([^']*)'|\S+/g)].map(([word, single]) =>
    word.startsWith('"') ? nameOf(word) : (single ?? word),
  );
