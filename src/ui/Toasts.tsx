import { setStringAsync } from 'expo-clipboard';
import { toast, Toaster } from 'sonner-native';

import { errorMessage } from '@/core/error-message';

import { Icon } from './Icon';
import { toneIcons } from './Notice';
import { useTheme } from './theme';
import { fonts, MAX_FONT_SCALE, tint, typeScale } from './tokens';

export function Toasts() {
  const { colors, scheme } = useTheme();
  const square = { borderRadius: 0, borderWidth: 1 };
  return (
    <Toaster
      theme={scheme}
      position="top-center"
      closeButton
      visibleToasts={2}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      icons={{
        success: <Icon icon={toneIcons.success} tone="accent" />,
        error: <Icon icon={toneIcons.danger} tone="danger" />,
        warning: <Icon icon={toneIcons.warning} tone="warning" />,
        info: <Icon icon={toneIcons.dim} tone="dim" />,
      }}
      toastOptions={{
        style: { ...square, backgroundColor: colors.card, borderColor: colors.field, padding: 12 },
        titleStyle: { ...typeScale.body, fontFamily: fonts.medium, color: colors.text },
        descriptionStyle: { ...typeScale.secondary, fontFamily: fonts.regular, color: colors.dim },
        actionButtonStyle: {
          ...square,
          minHeight: 44,
          justifyContent: 'center',
          backgroundColor: tint(colors.accent, 0.15),
          borderColor: tint(colors.accent, 0.4),
        },
        actionButtonTextStyle: {
          ...typeScale.body,
          fontFamily: fonts.medium,
          color: colors.accentText,
        },
      }}
    />
  );
}

/** For a `catch`: shows what failed and why. The same failure never stacks up. */
export const reportFailure = (title: string) => (cause: unknown) => {
  toast.error(title, { id: title, description: errorMessage(cause), duration: 8000 });
};

export function copyText(text: string, confirmation = 'Copied'): void {
  setStringAsync(text).then(() => toast.success(confirmation), reportFailure('Could not copy'));
}
