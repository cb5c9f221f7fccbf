import { create } from 'zustand';

import type { FieldProps } from './Field';
import type { MenuItem } from './MenuRow';

export interface Question {
  title: string;
  description?: string;
  /** The verb on the button that agrees. */
  action: string;
  cancel?: string;
  destructive?: boolean;
}

export interface TextQuestion extends Question {
  field: Pick<
    FieldProps,
    'label' | 'hint' | 'placeholder' | 'defaultValue' | 'secureTextEntry' | 'keyboardType'
  >;
  /** Keeps the button disabled until exactly this is typed. */
  mustType?: string;
  /** Runs before the sheet closes. What it throws is shown beside the field, and the text stays. */
  submit?: (text: string) => unknown;
}

export interface Menu {
  title: string;
  description?: string;
  items: MenuItem[];
}

type Request =
  | { kind: 'confirm'; question: Question; answer: (agreed: boolean) => void }
  | { kind: 'prompt'; question: TextQuestion; answer: (text: string | null) => void }
  | { kind: 'menu'; menu: Menu };

export type Dialog = Request & { id: number };

export const useDialogs = create(() => ({ open: [] as Dialog[] }));

let lastId = 0;

function show(request: Request): void {
  useDialogs.setState(({ open }) => ({ open: [...open, { ...request, id: ++lastId }] }));
}

export function dismiss(dialog: Dialog): void {
  useDialogs.setState(({ open }) => ({ open: open.filter((other) => other !== dialog) }));
}

/** Dismissing the sheet means no. */
export const confirm = (question: Question): Promise<boolean> =>
  new Promise((answer) => show({ kind: 'confirm', question, answer }));

/** Gives the text, or null when dismissed. */
export const prompt = (question: TextQuestion): Promise<string | null> =>
  new Promise((answer) => show({ kind: 'prompt', question, answer }));

export const showMenu = (menu: Menu): void => show({ kind: 'menu', menu });
