import { matchEnd, tokenAt } from './lexer';

/** A statement, or a line that starts with a backslash. */
export interface Piece {
  kind: 'sql' | 'command';
  start: number;
  /** Past its semicolon, if it has one. */
  end: number;
  /** Where the search for the next piece begins. */
  next: number;
  /** False when the text ran out first, so that more text could still change it. */
  complete: boolean;
  /** Its first words outside parentheses, in lower case and joined by spaces. */
  lead: string;
}

const LEAD_WORDS = 8;
const ROUTINE = /^create (or replace )?(function|procedure)\b/;
/** What can end a statement or hide its end. */
const LANDMARK = /[;()'"$\\]|--|\/\*/g;
const NAME_CHARACTER = /[\w$&.\x80-\uffff]/;
/** A run of a dump's INSERT that holds no landmark, or only plain strings and closed lists. */
const PLAIN_RUN =
  /(?:[^;()'"$\\/-]*\((?:[^;()'"$\\/-]*(?:'[^'\\]*'[^;()'"$\\/-]*){0,64})\)){1,64}/y;
const REST_OF_LINE = /[^\n]*/y;
const BARE_GO = /\\g[ \t\r]*(?=\n|$)/y;

export const lineEnd = (text: string, from: number): number => matchEnd(REST_OF_LINE, text, from);

export const copiesFromStdin = ({ lead }: Piece): boolean =>
  /^copy (\S+ )*?from std(in|out)\b/.test(lead);

/** The start of the token that holds the next landmark, skipping all that cannot matter. */
function skipAhead(text: string, from: number): number {
  const at = Math.max(matchEnd(PLAIN_RUN, text, from), from);
  LANDMARK.lastIndex = at;
  let start = LANDMARK.exec(text)?.index ?? text.length;
  const character = text[start];
  if (character === "'" || character === '$') {
    while (start > at && NAME_CHARACTER.test(text[start - 1]!)) start--;
  }
  return start;
}

/** Splits as psql does. Gives null when only white space, comments and semicolons are left. */
export function nextPiece(text: string, from: number, backslashQuotes = false): Piece | null {
  let start = -1;
  let lead = '';
  let wordsWanted = LEAD_WORDS;
  let isRoutine = false;
  let parentheses = 0;
  let blocks = 0;
  let readEveryTokenUntil = 0;

  for (let at = from; at < text.length;) {
    if (wordsWanted === 0 && !isRoutine && at >= readEveryTokenUntil) {
      at = skipAhead(text, at);
      readEveryTokenUntil = matchEnd(LANDMARK, text, at);
      if (at >= text.length) break;
    }
    const character = text[at];
    if (character === ';' && parentheses === 0 && blocks === 0) {
      at++;
      if (start >= 0) return { kind: 'sql', start, end: at, next: at, complete: true, lead };
      continue;
    }
    if (character === '\\') {
      const next = lineEnd(text, at);
      const complete = next < text.length;
      if (start >= 0 && matchEnd(BARE_GO, text, at) > 0)
        return { kind: 'sql', start, end: at, next, complete, lead };
      // A statement that a command interrupts goes with it, since half of one must never run.
      return { kind: 'command', start: start < 0 ? at : start, end: next, next, complete, lead };
    }
    const { kind, end, unclosed } = tokenAt(text, at, backslashQuotes);
    if (start < 0 && kind !== 'space' && (kind !== 'comment' || unclosed)) start = at;
    if (character === '(') parentheses++;
    else if (character === ')') parentheses = Math.max(parentheses - 1, 0);
    else if (kind === 'word' && parentheses === 0) {
      const word = text.slice(at, end).toLowerCase();
      if (wordsWanted > 0) {
        lead = lead ? `${lead} ${word}` : word;
        // Dumps hold these by the million, and nothing more need be known of them.
        wordsWanted = lead === 'insert' ? 0 : wordsWanted - 1;
        isRoutine = ROUTINE.test(lead);
      }
      if (isRoutine && (word === 'begin' || (word === 'case' && blocks > 0))) blocks++;
      else if (isRoutine && word === 'end' && blocks > 0) blocks--;
    }
    at = end;
  }
  if (start < 0) return null;
  return {
    kind: 'sql',
    start,
    end: text.trimEnd().length,
    next: text.length,
    complete: false,
    lead,
  };
}

export interface ScriptPiece extends Piece {
  /** The rows that follow a COPY FROM stdin. */
  copyRows?: { start: number; end: number };
}

const END_OF_ROWS = /\n\\\.\r?(?=\n|$)/g;

/** As `nextPiece`, for a text that is all there: a COPY takes its rows along. */
export function nextScriptPiece(
  text: string,
  from: number,
  backslashQuotes = false,
): ScriptPiece | null {
  const piece = nextPiece(text, from, backslashQuotes);
  if (!piece) return null;
  const isCopyCommand =
    piece.kind === 'command' &&
    /^\\copy\s.*\sfrom\s+stdin\b/i.test(text.slice(piece.start, piece.end));
  if (!isCopyCommand && !copiesFromStdin(piece)) return piece;
  const newline = lineEnd(text, piece.end);
  END_OF_ROWS.lastIndex = newline;
  const marker = END_OF_ROWS.exec(text);
  const copyRows = { start: newline + 1, end: marker ? marker.index + 1 : text.length };
  return { ...piece, copyRows, next: marker ? END_OF_ROWS.lastIndex : text.length };
}

export function splitScript(text: string, from = 0, backslashQuotes = false): ScriptPiece[] {
  const pieces: ScriptPiece[] = [];
  for (let piece; (piece = nextScriptPiece(text, from, backslashQuotes)); from = piece.next)
    pieces.push(piece);
  return pieces;
}

/** The statement that the cursor is in, or else the one that it follows. */
export function statementAt(text: string, cursor: number): ScriptPiece | undefined {
  const pieces = splitScript(text);
  const touched = pieces.find(({ start, next }) => start <= cursor && cursor <= next);
  return touched ?? pieces.findLast(({ start }) => start <= cursor) ?? pieces[0];
}
