// The rules are those of psql's own lexer, src/fe_utils/psqlscan.l in PostgreSQL.

export type TokenKind = 'space' | 'comment' | 'word' | 'quoted' | 'string' | 'number' | 'symbol';

export interface Token {
  kind: TokenKind;
  start: number;
  end: number;
  /** The text ended inside this string, quoted name or block comment. */
  unclosed: boolean;
}

const SPACE = /[ \t\n\r\f\v]+/y;
const WORD = /[A-Za-z_\x80-\uffff][\w$\x80-\uffff]*/y;
// Letters that follow a number belong to it, so `1e'` starts no escape string.
const NUMBER =
  /(?:\$\d+|(?:\d[\d_]*(?:\.(?!\.)[\d_]*)?|\.\d[\d_]*)(?:[eE][-+]\d*)?)(?:(?<![-+])[A-Za-z_\x80-\uffff][\w$\x80-\uffff]*)?/y;
const OPERATOR = /::|:=|\.\.|(?:[~!@#^&|`?+*%<>=]|-(?!-)|\/(?!\*))+/y;
const DOLLAR_TAG = /\$(?:[A-Za-z_\x80-\uffff][\w\x80-\uffff]*)?\$/y;
const STRING_PREFIX = /[eEbBxXnN]'|[uU]&['"]/y;
const LINE_COMMENT = /--[^\n\r]*/y;
const COMMENT_EDGE = /\/\*|\*\//g;
const QUOTE_OR_ESCAPE = /['\\]/g;

/** Where a match of the sticky or global pattern ends, or -1. */
export function matchEnd(pattern: RegExp, text: string, from: number): number {
  pattern.lastIndex = from;
  return pattern.test(text) ? pattern.lastIndex : -1;
}

function quoteEnd(text: string, open: number, escapes: boolean): number {
  const quote = text[open]!;
  for (let at = open + 1; ; at++) {
    at = escapes ? matchEnd(QUOTE_OR_ESCAPE, text, at) : text.indexOf(quote, at) + 1;
    if (at <= 0) return -1;
    if (text[at - 1] === quote && text[at] !== quote) return at;
  }
}

function blockCommentEnd(text: string, start: number): number {
  let at = start + 2;
  for (let depth = 1; depth > 0 && at >= 0; depth += text[at - 1] === '*' ? 1 : -1) {
    at = matchEnd(COMMENT_EDGE, text, at);
  }
  return at;
}

/** `backslashQuotes` is true while standard_conforming_strings is off. */
export function tokenAt(text: string, start: number, backslashQuotes = false): Token {
  const first = text[start];
  let kind: TokenKind = 'string';
  let end: number;
  if (first === "'") {
    end = quoteEnd(text, start, backslashQuotes);
  } else if (first === '"') {
    kind = 'quoted';
    end = quoteEnd(text, start, false);
  } else if ((end = matchEnd(SPACE, text, start)) > 0) {
    kind = 'space';
  } else if ((end = matchEnd(STRING_PREFIX, text, start)) > 0) {
    if (text[end - 1] === '"') kind = 'quoted';
    const escapes =
      first === 'e' || first === 'E' || (backslashQuotes && (first === 'n' || first === 'N'));
    end = quoteEnd(text, end - 1, escapes);
  } else if ((end = matchEnd(WORD, text, start)) > 0) {
    kind = 'word';
  } else if ((end = matchEnd(NUMBER, text, start)) > 0) {
    kind = 'number';
  } else if ((end = matchEnd(DOLLAR_TAG, text, start)) > 0) {
    const closing = text.indexOf(text.slice(start, end), end);
    end = closing < 0 ? -1 : closing + end - start;
  } else if ((end = matchEnd(LINE_COMMENT, text, start)) > 0) {
    kind = 'comment';
  } else if (text.startsWith('/*', start)) {
    kind = 'comment';
    end = blockCommentEnd(text, start);
  } else {
    kind = 'symbol';
    end = Math.max(matchEnd(OPERATOR, text, start), start + 1);
  }
  return { kind, start, end: end < 0 ? text.length : end, unclosed: end < 0 };
}

/** Every token but white space. */
export function tokenize(text: string, backslashQuotes = false): Token[] {
  const tokens: Token[] = [];
  for (let at = 0; at < text.length;) {
    const token = tokenAt(text, at, backslashQuotes);
    if (token.kind !== 'space') tokens.push(token);
    at = token.end;
  }
  return tokens;
}

/** The name that a word or a quoted name stands for. PostgreSQL folds only ASCII letters. */
export function nameOf(written: string): string {
  if (written.startsWith('"')) return written.replace(/^"|"$/g, '').replaceAll('""', '"');
  return written.replace(/[A-Z]+/g, (capitals) => capitals.toLowerCase());
}
