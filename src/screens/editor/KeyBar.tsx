import type { LucideIcon } from 'lucide-react-native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import { useEffect, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Icon, IconButton, Tappable, Text } from '@/ui';

import { bridge } from './editor-actions';
import type { SurfaceCommand, ToSurface } from './surface/protocol';

const REPEAT_MS = 70;
const COMMON = [';', "'", '(', ')', '*', ',', '=', '_', '"', '.'];
const RARER = ['<', '>', '%', '::', '--', '$$', '||', '[', ']', '\\'];
const COMMANDS: [SurfaceCommand, string, LucideIcon][] = [
  ['left', 'Cursor left', ArrowLeft],
  ['right', 'Cursor right', ArrowRight],
  ['up', 'Cursor up', ArrowUp],
  ['down', 'Cursor down', ArrowDown],
  ['undo', 'Undo', Undo],
  ['redo', 'Redo', Redo],
  ['indent', 'Indent', ArrowRightToLine],
];

function Key({
  label,
  message,
  children,
}: {
  label: string;
  message: ToSurface;
  children: ReactNode;
}) {
  const [held, setHeld] = useState(false);
  useEffect(() => {
    const repeat = held ? setInterval(() => bridge.post(message), REPEAT_MS) : undefined;
    return () => clearInterval(repeat);
  }, [held, message]);
  const isArrow = message.type === 'command' && /^(left|right|up|down)$/.test(message.name);
  return (
    <Tappable
      aria-label={label}
      onLongPress={isArrow ? () => setHeld(true) : undefined}
      onPressOut={() => setHeld(false)}
      // A screen reader's long press is never let go.
      accessibilityActions={[]}
      onAccessibilityAction={undefined}
      onPress={() => bridge.post(message)}
      className="min-h-11 min-w-11 px-0.5 py-1"
    >
      <View className="flex-1 items-center justify-center bg-dim/15 px-1">{children}</View>
    </Tappable>
  );
}

const textKey = (text: string) => (
  <Key key={text} label={`Type ${text}`} message={{ type: 'insert', text }}>
    <Text size="heading" weight="medium">
      {text}
    </Text>
  </Key>
);

/** What phone keyboards hide behind a second page. */
export function KeyBar() {
  return (
    <View className="flex-row border-t border-border bg-bar">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {COMMON.map(textKey)}
        {COMMANDS.map(([name, label, icon]) => (
          <Key key={name} label={label} message={{ type: 'command', name }}>
            <Icon icon={icon} />
          </Key>
        ))}
        {RARER.map(textKey)}
      </ScrollView>
      <IconButton
        icon={KeyboardOff}
        label="Hide the keyboard"
        onPress={() => bridge.post({ type: 'command', name: 'blur' })}
      />
    </View>
  );
}
