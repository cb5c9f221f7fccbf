import { useState } from 'react';

import { errorMessage } from '@/core/error-message';

import { Button, type ButtonProps } from './Button';
import { dismiss, useDialogs, type Dialog, type Question, type TextQuestion } from './dialogs';
import { Field } from './Field';
import { MenuRow } from './MenuRow';
import { Sheet } from './Sheet';

interface QuestionSheetProps extends Pick<ButtonProps, 'disabled' | 'busy'> {
  question: Question;
  onAgree: () => void;
  onClose: () => void;
  children?: React.ReactNode;
}

/** Two equal buttons, with Cancel at the left. */
export function QuestionSheet({
  question,
  onAgree,
  onClose,
  children,
  ...state
}: QuestionSheetProps) {
  const { action, cancel = 'Cancel', title, description, destructive } = question;
  const footer = (
    <>
      <Button label={cancel} onPress={onClose} className="flex-1" />
      <Button
        label={action}
        variant={destructive ? 'danger' : 'main'}
        onPress={onAgree}
        className="flex-1"
        {...state}
      />
    </>
  );
  return <Sheet {...{ title, description, destructive, onClose, footer }}>{children}</Sheet>;
}

function PromptSheet(props: { question: TextQuestion; answer: (text: string | null) => void }) {
  const { question, answer } = props;
  const [text, setText] = useState(question.field.defaultValue ?? '');
  const [error, setError] = useState<string>();
  const [busy, setBusy] = useState(false);
  const disabled = question.mustType !== undefined && text !== question.mustType;

  async function submit() {
    if (disabled || busy) return;
    setBusy(true);
    try {
      await question.submit?.(text);
      answer(text);
    } catch (cause) {
      setError(errorMessage(cause));
      setBusy(false);
    }
  }

  return (
    <QuestionSheet {...{ question, disabled, busy }} onAgree={submit} onClose={() => answer(null)}>
      <Field
        {...question.field}
        autoFocus
        selectTextOnFocus
        error={error}
        submitBehavior="submit"
        onSubmitEditing={submit}
        onChangeText={(typed) => {
          setText(typed);
          setError(undefined);
        }}
      />
    </QuestionSheet>
  );
}

function DialogSheet({ dialog }: { dialog: Dialog }) {
  const close = (then?: () => void) => {
    dismiss(dialog);
    then?.();
  };
  switch (dialog.kind) {
    case 'confirm':
      return (
        <QuestionSheet
          question={dialog.question}
          onAgree={() => close(() => dialog.answer(true))}
          onClose={() => close(() => dialog.answer(false))}
        />
      );
    case 'prompt':
      return (
        <PromptSheet
          question={dialog.question}
          answer={(text) => close(() => dialog.answer(text))}
        />
      );
    case 'menu': {
      const { items, ...heading } = dialog.menu;
      return (
        <Sheet {...heading} body="flush" onClose={() => close()}>
          {items.map((item, index) => (
            <MenuRow key={index} {...item} onPress={() => close(item.onPress)} />
          ))}
        </Sheet>
      );
    }
  }
}

export function DialogHost() {
  return useDialogs().open.map((dialog) => <DialogSheet key={dialog.id} dialog={dialog} />);
}
