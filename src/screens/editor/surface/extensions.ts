import { defaultKeymap, history, historyKeymap } from '@codemirror/commands';
import { PostgreSQL, SQLDialect } from '@codemirror/lang-sql';
import { bracketMatching } from '@codemirror/language';
import { search, searchKeymap } from '@codemirror/search';
import { StateEffect, StateField } from '@codemirror/state';
import {
  Decoration,
  EditorView,
  highlightActiveLine,
  keymap,
  lineNumbers,
  placeholder,
} from '@codemirror/view';

import { commonFunctions } from '@/core/sql/completion/vocabulary';
import { partlyReservedWords, reservedWords, unreservedWords } from '@/core/sql/keywords';

// The library's own list has the standard's words too, which would colour "id" and "name".
const COMMON_NAMES = [
  'name',
  'data',
  'value',
  'year',
  'month',
  'day',
  'label',
  'content',
  'version',
  'location',
  'source',
  'target',
  'text',
];
const dialect = SQLDialect.define({
  ...PostgreSQL.spec,
  keywords: [...reservedWords, ...partlyReservedWords, ...unreservedWords]
    .filter((word) => !COMMON_NAMES.includes(word))
    .join(' '),
  builtin: commonFunctions.join(' '),
  // Function bodies read better as code than as one long string.
  doubleDollarQuotedStrings: false,
});

export const underline = StateEffect.define<{ from: number; to: number } | null>();

const errorSpot = StateField.define({
  create: () => Decoration.none,
  update(marks, { effects, docChanged }) {
    const effect = effects.find((candidate) => candidate.is(underline));
    if (!effect) return docChanged ? Decoration.none : marks;
    if (!effect.value) return Decoration.none;
    return Decoration.set(
      Decoration.mark({ class: 'cm-error-spot' }).range(effect.value.from, effect.value.to),
    );
  },
  provide: (field) => EditorView.decorations.from(field),
});

/** Elsewhere Tab keeps its job of moving the focus. */
function followsName({ state }: EditorView): boolean {
  const { empty, head } = state.selection.main;
  return empty && /[\w."]/.test(state.sliceDoc(head - 1, head));
}

export const sqlEditing = (ask: (action: 'run' | 'complete') => void) => [
  dialect.language,
  lineNumbers(),
  history(),
  bracketMatching(),
  highlightActiveLine(),
  search({ top: true }),
  errorSpot,
  placeholder('Write SQL, then tap Run'),
  keymap.of([
    { key: 'Mod-Enter', run: () => (ask('run'), true) },
    { key: 'Tab', run: (view) => followsName(view) && (ask('complete'), true) },
    ...defaultKeymap,
    ...historyKeymap,
    ...searchKeymap,
  ]),
  // WebKit ties curly quotes and dashes to spell checking.
  EditorView.contentAttributes.of({
    'aria-label': 'SQL',
    spellcheck: 'false',
    autocorrect: 'off',
    autocapitalize: 'off',
    autocomplete: 'off',
  }),
];
