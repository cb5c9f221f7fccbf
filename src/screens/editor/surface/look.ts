import { HighlightStyle, syntaxHighlighting } from '@codemirror/language';
import { EditorView } from '@codemirror/view';
import { tags } from '@lezer/highlight';

import { fonts, tint, type Palette } from '@/ui/tokens';

export function editorLook(colors: Palette, fontSize: number, dark: boolean) {
  const fontFamily = `${fonts.regular}, monospace`;
  const control = {
    fontFamily,
    fontSize: '12px',
    minHeight: '44px',
    borderRadius: 0,
    color: colors.text,
    border: `1px solid ${colors.field}`,
    background: colors.card,
  };
  const theme = EditorView.theme(
    {
      '&': {
        height: '100%',
        fontSize: `${fontSize}px`,
        color: colors.text,
        backgroundColor: colors.page,
      },
      '&.cm-focused': { outline: 'none' },
      '.cm-scroller': { fontFamily, lineHeight: 1.5 },
      '.cm-content': { caretColor: colors.accent, padding: '8px 0' },
      '.cm-content ::selection': { backgroundColor: tint(colors.accent, 0.3) },
      '.cm-gutters': {
        backgroundColor: colors.bar,
        color: colors.comment,
        borderRight: `1px solid ${colors.border}`,
      },
      '.cm-lineNumbers .cm-gutterElement': { padding: '0 6px 0 10px' },
      '.cm-activeLine': { backgroundColor: tint(colors.dim, 0.07) },
      '.cm-placeholder': { color: colors.comment },
      '&.cm-focused .cm-matchingBracket, .cm-searchMatch': {
        backgroundColor: tint(colors.accent, 0.25),
      },
      '.cm-error-spot': {
        textDecoration: `underline wavy ${colors.danger}`,
        backgroundColor: tint(colors.danger, 0.15),
      },
      '.cm-panels': { backgroundColor: colors.bar, color: colors.text, borderColor: colors.border },
      '.cm-panel.cm-search': { padding: '2px 44px 2px 8px' },
      '.cm-textfield, .cm-button': control,
      '.cm-textfield': { width: '32%' },
      '.cm-panel.cm-search label, .cm-panel.cm-search [name=select]': { display: 'none' },
      '.cm-panel.cm-search [name=close]': {
        width: '44px',
        height: '44px',
        right: 0,
        fontSize: '20px',
        color: colors.dim,
      },
    },
    { dark },
  );
  const highlights = HighlightStyle.define([
    { tag: tags.keyword, color: colors.keyword },
    { tag: tags.string, color: colors.string },
    { tag: tags.special(tags.string), color: colors.text },
    { tag: [tags.number, tags.bool, tags.null], color: colors.number },
    { tag: tags.comment, color: colors.comment, fontStyle: 'italic' },
    { tag: tags.standard(tags.name), color: colors.function },
    { tag: tags.typeName, color: colors.type },
  ]);
  return [theme, syntaxHighlighting(highlights)];
}
