import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's Back for as long as a handler is given. */
export function useBackKey(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack) return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => listener.remove();
  }, [onBack]);
}
