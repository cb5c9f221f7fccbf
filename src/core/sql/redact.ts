import { tokenize } from './lexer';

/** Not valid SQL, so a statement taken from history cannot set a wrong password. */
const PLACEHOLDER = '<password removed>';

function redactWithin(literal: string): string {
  const tag = /^\$[^$]*\$/.exec(literal)?.[0];
  // A DO block or a function body.
  if (tag) return tag + redactPasswords(literal.slice(tag.length));
  const holdsOne =
    /\bpassword\s+e?''/i.test(literal) ||
    (/\bpassword=/.test(literal) && /\b(host|dbname|user)=/.test(literal));
  return holdsOne ? PLACEHOLDER : literal;
}

export function redactPasswords(sql: string): string {
  if (!/password/i.test(sql)) return sql;
  let redacted = '';
  let copiedUpTo = 0;
  let afterKeyword = false;
  for (const { kind, start, end } of tokenize(sql)) {
    const written = sql.slice(start, end);
    // A password in the wrong quotes is a syntax error, but still a secret.
    const isMisquoted =
      afterKeyword && /^["‘“]/.test(written) && /^\s*(create|alter)\s+(role|user)\b/i.test(sql);
    if (kind === 'string' || isMisquoted) {
      redacted +=
        sql.slice(copiedUpTo, start) + (afterKeyword ? PLACEHOLDER : redactWithin(written));
      copiedUpTo = end;
    } else if (kind !== 'comment') {
      afterKeyword = /^(password|"password")$/i.test(written);
    }
  }
  return redacted + sql.slice(copiedUpTo);
}
