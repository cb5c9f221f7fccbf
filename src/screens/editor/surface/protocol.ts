import type { Replacement } from '@/core/sql/replacements';
import type { Palette } from '@/ui/tokens';

export type SurfaceCommand =
  'undo' | 'redo' | 'left' | 'right' | 'up' | 'down' | 'indent' | 'find' | 'format' | 'blur';

/** On a phone the text surface is a WebView, so all that it is told or tells is a message. */
export type ToSurface =
  /** `text` comes only the first time; from then on the surface has the tab, with its undo history. */
  | { type: 'show'; tabId: string; text?: string; cursor: number }
  | { type: 'look'; colors: Palette; fontSize: number; dark: boolean; wrapLines: boolean }
  | { type: 'insert'; text: string }
  /** Dropped if the text has changed since `revision`. */
  | { type: 'replace'; revision: number; replacements: Replacement[]; moveCursor: boolean }
  | { type: 'command'; name: SurfaceCommand }
  | { type: 'underline'; offset: number | null; reveal: boolean }
  | { type: 'flush'; id: number }
  | { type: 'resend'; tabId: string };

export interface Selection {
  from: number;
  to: number;
}

export type FromSurface =
  | { type: 'ready' }
  /** `revision` counts the changes of text, and `length` is that of the text after this one. */
  | {
      type: 'change';
      tabId: string;
      revision: number;
      replacements: Replacement[];
      length: number;
      selection: Selection;
    }
  | { type: 'text'; tabId: string; text: string }
  | { type: 'flushed'; id: number }
  | { type: 'focus'; focused: boolean }
  | { type: 'formatted'; skipped: number }
  | { type: 'run' }
  | { type: 'complete' };
