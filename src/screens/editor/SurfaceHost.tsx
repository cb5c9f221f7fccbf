import { memo, useEffect, useLayoutEffect, useRef, useState } from 'react';
import { View } from 'react-native';

import { useSettings } from '@/features/settings/store';
import { useLayout, useTheme } from '@/ui';

import type { SurfaceBridge } from './surface/bridge';
import Surface, { type SurfaceHandle } from './surface/Surface';

function LiveSurface({ bridge, onDeath }: { bridge: SurfaceBridge; onDeath: () => void }) {
  const handle = useRef<SurfaceHandle>(null);
  useLayoutEffect(() => {
    bridge.attach((message) => {
      // Android shows the keyboard only for a WebView that has the focus.
      if (message.type === 'insert' || (message.type === 'underline' && message.reveal))
        handle.current?.requestFocus?.();
      handle.current?.receive(JSON.stringify(message));
    });
    return () => bridge.detach();
  }, [bridge]);
  return (
    <Surface
      ref={handle}
      send={async (message) => bridge.receive(message)}
      dom={{
        useExpoDOMWebView: false,
        scrollEnabled: false,
        hideKeyboardAccessoryView: true,
        keyboardDisplayRequiresUserAction: false,
        contentInsetAdjustmentBehavior: 'never',
        textZoom: 100,
        onRenderProcessGone: onDeath,
        onContentProcessDidTerminate: onDeath,
      }}
    />
  );
}

/** Android cannot reload a WebView whose process has died, so a new one takes its place. */
export const SurfaceHost = memo(function SurfaceHost({ bridge }: { bridge: SurfaceBridge }) {
  const [life, setLife] = useState(0);
  const { colors, scheme } = useTheme();
  const fontSize = useSettings((settings) => settings.fontSize) * useLayout().fontScale;
  const wrapLines = useSettings((settings) => settings.wrapLines);
  useEffect(
    () => bridge.post({ type: 'look', colors, fontSize, wrapLines, dark: scheme === 'dark' }),
    [bridge, colors, fontSize, wrapLines, scheme],
  );
  return (
    <View className="min-h-0 flex-1 overflow-hidden">
      <LiveSurface key={life} bridge={bridge} onDeath={() => setLife(life + 1)} />
    </View>
  );
});
