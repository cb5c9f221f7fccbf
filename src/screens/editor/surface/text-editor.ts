import {
  cursorCharLeft,
  cursorCharRight,
  cursorLineDown,
  cursorLineUp,
  indentMore,
  redo,
  undo,
} from '@codemirror/commands';
import { openSearchPanel } from '@codemirror/search';
import { Compartment, EditorState, type Extension } from '@codemirror/state';
import { EditorView, type ViewUpdate } from '@codemirror/view';

import { formatScript } from '@/core/sql/format';
import { tokenAt } from '@/core/sql/lexer';
import type { Replacement } from '@/core/sql/replacements';

import { sqlEditing, underline } from './extensions';
import { editorLook } from './look';
import type { FromSurface, SurfaceCommand, ToSurface } from './protocol';

const keyCommands = {
  undo,
  redo,
  left: cursorCharLeft,
  right: cursorCharRight,
  up: cursorLineUp,
  down: cursorLineDown,
  indent: indentMore,
};

/** CodeMirror, with a document and an undo history for each tab. */
export class TextEditor {
  readonly view: EditorView;
  private readonly states = new Map<string, EditorState>();
  private readonly lookSlot = new Compartment();
  private look: Extension = [];
  private tabId = '';
  private revision = 0;

  constructor(
    parent: HTMLElement,
    private readonly send: (message: FromSurface) => void,
  ) {
    this.view = new EditorView({ parent, extensions: EditorView.editable.of(false) });
    // The keyboard has opened or the divider has moved.
    new ResizeObserver(
      () => this.view.hasFocus && this.view.dispatch({ scrollIntoView: true }),
    ).observe(parent);
  }

  receive(message: ToSurface): void {
    const { view } = this;
    switch (message.type) {
      case 'show':
        return this.show(message.tabId, message.text ?? '', message.cursor);
      case 'look':
        this.look = [
          editorLook(message.colors, message.fontSize, message.dark),
          message.wrapLines ? EditorView.lineWrapping : [],
        ];
        return view.dispatch({ effects: this.lookSlot.reconfigure(this.look) });
      case 'insert':
        view.dispatch(view.state.replaceSelection(message.text), {
          scrollIntoView: true,
          userEvent: 'input',
        });
        return view.focus();
      case 'replace':
        return message.revision === this.revision
          ? this.replace(message.replacements, message.moveCursor)
          : undefined;
      case 'command':
        return this.run(message.name);
      case 'underline':
        return this.underline(message.offset, message.reveal);
      case 'flush':
        return this.send({ type: 'flushed', id: message.id });
      case 'resend': {
        const state = message.tabId === this.tabId ? view.state : this.states.get(message.tabId);
        if (state) this.send({ type: 'text', tabId: message.tabId, text: state.doc.toString() });
      }
    }
  }

  private show(tabId: string, doc: string, cursor: number): void {
    this.states.set(this.tabId, this.view.state);
    this.tabId = tabId;
    const extensions = [
      sqlEditing((type) => this.send({ type })),
      this.lookSlot.of([]),
      EditorView.updateListener.of((update) => this.report(update)),
    ];
    this.view.setState(
      this.states.get(tabId) ??
        EditorState.create({
          doc,
          extensions,
          selection: { anchor: Math.min(cursor, doc.length) },
        }),
    );
    this.view.dispatch({
      effects: this.lookSlot.reconfigure(this.look),
      selection: this.view.state.selection,
      scrollIntoView: true,
    });
  }

  private report({
    docChanged,
    selectionSet,
    focusChanged,
    changes,
    state,
    view,
  }: ViewUpdate): void {
    if (focusChanged) this.send({ type: 'focus', focused: view.hasFocus });
    if (!docChanged && !selectionSet) return;
    const replacements: Replacement[] = [];
    changes.iterChanges((from, to, _from, _to, inserted) =>
      replacements.push({ from, to, insert: inserted.toString() }),
    );
    if (docChanged) this.revision++;
    const { from, to } = state.selection.main;
    this.send({
      type: 'change',
      tabId: this.tabId,
      revision: this.revision,
      replacements,
      length: state.doc.length,
      selection: { from, to },
    });
  }

  private replace(changes: Replacement[], moveCursor: boolean): void {
    const { view } = this;
    const [first] = changes;
    // A keyboard that is still composing the word would otherwise type it again.
    if (view.composing) view.contentDOM.blur();
    const selection =
      moveCursor && first ? { anchor: first.from + first.insert.length } : undefined;
    view.dispatch({ changes, selection, scrollIntoView: true });
    if (moveCursor) view.focus();
  }

  private run(name: SurfaceCommand): void {
    const { view } = this;
    if (name === 'blur') return view.contentDOM.blur();
    if (name === 'find') return void openSearchPanel(view);
    if (name === 'format') return void this.format();
    keyCommands[name](view);
  }

  private async format(): Promise<void> {
    const { doc } = this.view.state;
    const outcome = await formatScript(doc.toString(), () => this.view.state.doc !== doc);
    if (!outcome) return;
    this.replace(outcome.replacements, false);
    this.send({ type: 'formatted', skipped: outcome.skipped });
  }

  private underline(offset: number | null, reveal: boolean): void {
    const { view } = this;
    const { doc } = view.state;
    if (offset === null || doc.length === 0) return view.dispatch({ effects: underline.of(null) });
    const from = Math.min(offset, doc.length - 1);
    const to = from + tokenAt(doc.sliceString(from, from + 100), 0).end;
    view.dispatch({
      effects: [underline.of({ from, to }), EditorView.scrollIntoView(from)],
      selection: reveal ? { anchor: from } : undefined,
    });
    if (reveal) view.focus();
  }
}
