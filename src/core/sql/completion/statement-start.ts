import { nextScriptPiece } from '../splitter';

const BLOCK_LENGTH = 8192;

/** The last text that was split, in blocks of whole statements. Unchanged ones are not split again. */
const blocks: string[] = [];

function unchangedLength(text: string, cursor: number): number {
  let length = 0;
  blocks.length = [...blocks, null].findIndex((block) => {
    const isSame =
      block !== null &&
      length + block.length <= cursor &&
      text.slice(length, length + block.length) === block;
    if (isSame) length += block.length;
    return !isSame;
  });
  return length;
}

/** Undefined when it stopped at the deadline; null when the cursor is among the rows of a COPY. */
function search(text: string, cursor: number, deadline: number): number | null | undefined {
  let blockStart = unchangedLength(text, cursor);
  let from = blockStart;
  for (let piece; (piece = nextScriptPiece(text, from));) {
    if (piece.copyRows && piece.end < cursor && cursor <= piece.next) return null;
    const isClosed =
      piece.complete && text[piece.next - 1] === ';' && piece.kind === 'sql' && !piece.copyRows;
    if (piece.next > cursor || (piece.next === cursor && !isClosed)) break;
    from = piece.next;
    if (!isClosed || from - blockStart < BLOCK_LENGTH) continue;
    blocks.push(text.slice(blockStart, from));
    blockStart = from;
    if (Date.now() > deadline) return undefined;
  }
  return from;
}

export const statementStart = (text: string, cursor: number): number | null =>
  search(text, cursor, Infinity) ?? null;

/** Works through a long script for a moment. True once suggestions at the cursor will be quick. */
export const catchUp = (text: string, cursor: number): boolean =>
  search(text, cursor, Date.now() + 8) !== undefined;
