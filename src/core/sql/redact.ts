import { tokenize } from './lexer';
import { applyReplacements, type Replacement } from './replacements';
import { splitScript, type Piece } from './splitter';

/** Not valid SQL, so a statement taken from history cannot set a wrong password. */
const PLACEHOLDER = '<password removed>';

/** The placeholder's own words among them, since a favorite made from history passes through twice. */
const NO_SECRET = /^(null|;|<|removed)$/i;
const ABOUT_A_ROLE = /^(create|alter) (role|user)\b(?! mapping)/;
/** Of dollar quotes within one another. */
const MAX_DEPTH = 20;

const isSecretLink = (text: string) =>
  /postgres(ql)?:\/\/[^\s/:@]*:[^\s/@]+@/i.test(text) ||
  (/\bpassword\s*=/.test(text) && /\b(host|dbname)\s*=|\buser=/.test(text));

function redactWithin(literal: string, depth: number): string {
  const tag = /^\$[^$]*\$/.exec(literal)?.[0];
  // A DO block or a function body.
  if (tag)
    return depth < MAX_DEPTH
      ? tag + redactPasswords(literal.slice(tag.length), depth + 1)
      : PLACEHOLDER;
  return /\bpassword\s+e?''/i.test(literal) || isSecretLink(literal) ? PLACEHOLDER : literal;
}

function secretsIn(
  text: string,
  { kind, lead, start: offset, end }: Piece,
  depth: number,
): Replacement[] {
  const sql = text.slice(offset, end);
  if (kind === 'command' && isSecretLink(sql))
    return [{ from: offset + sql.search(/\s/) + 1, to: end, insert: PLACEHOLDER }];
  const found: Replacement[] = [];
  const isAboutRole = ABOUT_A_ROLE.test(lead);
  let afterKeyword = false;
  for (const token of tokenize(sql)) {
    const [from, to] = [offset + token.start, offset + token.end];
    const written = text.slice(from, to);
    if (token.kind === 'comment') continue;
    if (token.kind === 'string') {
      found.push({ from, to, insert: afterKeyword ? PLACEHOLDER : redactWithin(written, depth) });
    } else if (afterKeyword && isAboutRole && !NO_SECRET.test(written)) {
      // A mistyped clause is a syntax error, but still a secret, and where it ends is unknown.
      return [...found, { from, to: sql.endsWith(';') ? end - 1 : end, insert: PLACEHOLDER }];
    } else {
      // BY ends the IDENTIFIED BY of other databases.
      afterKeyword = /^"?password"?$/i.test(written) || (isAboutRole && /^by$/i.test(written));
    }
  }
  return found;
}

export function redactPasswords(text: string, depth = 0): string {
  if (!/password|identified|:\/\//i.test(text)) return text;
  return applyReplacements(
    text,
    splitScript(text).flatMap((piece) => secretsIn(text, piece, depth)),
  );
}
