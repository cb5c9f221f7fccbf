import type { ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header, type HeaderProps } from './Header';

interface ScreenProps extends HeaderProps {
  /** Buttons pinned below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A whole screen of the stack: clear of the notch, the home bar and the keyboard. */
export function Screen({ footer, children, ...header }: ScreenProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <Header {...header} />
        <View className="flex-1">{children}</View>
        {footer && (
          <View className="items-center border-t border-border">
            <View className="w-full max-w-3xl flex-row gap-2 px-3 py-1.5">{footer}</View>
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

/** A scrolling column of cards or fields, kept to a readable width on tablets. */
export function Page({ children, ...scroll }: ScrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
      {...scroll}
    >
      <View className="w-full max-w-3xl grow gap-4 self-center p-3">{children}</View>
    </ScrollView>
  );
}
