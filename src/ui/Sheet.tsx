import X from 'lucide-react-native/icons/x';
import { useEffect, useId, type ReactNode } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { useBackKey } from '@/platform/back-key';

import { IconButton } from './IconButton';
import { Text } from './Text';
import { useTheme } from './theme';

/** Lets whatever lies beneath the top sheet hide from screen readers. */
export const useOpenSheets = create(() => ({ ids: [] as string[] }));

interface SheetProps {
  title: string;
  description?: string;
  destructive?: boolean;
  onClose: () => void;
  /** `padded` and `flush` scroll; `fixed` is for content that scrolls by itself. */
  body?: 'padded' | 'flush' | 'fixed';
  /** Buttons in a row, pinned below the body. */
  footer?: ReactNode;
  children?: ReactNode;
}

/**
 * Open for as long as it is rendered. It is a view, not a native modal, so a picker or another
 * sheet can follow it at once. Props reach its children one render late: keep a field's text in
 * a child, or leave the field uncontrolled.
 */
export function Sheet({ title, description, onClose, body = 'padded', ...sheet }: SheetProps) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const id = useId();
  const covered = useOpenSheets(({ ids }) => ids.includes(id) && ids.at(-1) !== id);
  useBackKey(covered ? null : onClose);
  useEffect(() => {
    // React Native's own dismiss does not reach the editor's WebView.
    void KeyboardController.dismiss();
    useOpenSheets.setState(({ ids }) => ({ ids: [...ids, id] }));
    return () => useOpenSheets.setState(({ ids }) => ({ ids: ids.filter((open) => open !== id) }));
  }, [id]);

  return (
    <Portal>
      <Animated.View entering={FadeIn.duration(140)} style={StyleSheet.absoluteFill}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          className="absolute inset-0 bg-black/50"
        />
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={{ flex: 1, justifyContent: 'flex-end', paddingTop: insets.top + 48 }}
        >
          <View
            role="dialog"
            aria-label={title}
            aria-modal={!covered}
            aria-hidden={covered}
            onAccessibilityEscape={onClose}
            className="w-full max-w-[640px] shrink self-center border-t bg-card"
            style={{
              borderTopColor: sheet.destructive ? colors.danger : colors.border,
              paddingBottom: insets.bottom,
            }}
          >
            <View className="mt-2 h-1 w-9 self-center bg-dim/30" />
            <View className="flex-row items-center pl-4 pr-1">
              <Text
                role="heading"
                size="heading"
                weight="bold"
                numberOfLines={3}
                className="flex-1"
              >
                {title}
              </Text>
              <IconButton icon={X} size={16} label="Close" onPress={onClose} />
            </View>
            {body === 'fixed' ? (
              <View className="shrink">
                <Description text={description} />
                {sheet.children}
              </View>
            ) : (
              <ScrollView keyboardShouldPersistTaps="handled" className="grow-0">
                <Description text={description} />
                {sheet.children && (
                  <View className={body === 'padded' ? 'gap-3 px-4 pb-4' : 'gap-0 px-0 pb-1'}>
                    {sheet.children}
                  </View>
                )}
              </ScrollView>
            )}
            {sheet.footer && (
              <View className="flex-row gap-2 border-t border-border px-4 py-2">
                {sheet.footer}
              </View>
            )}
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Portal>
  );
}

function Description({ text }: { text: string | undefined }) {
  if (text === undefined) return null;
  return (
    <Text tone="dim" className="px-4 pb-4">
      {text}
    </Text>
  );
}
