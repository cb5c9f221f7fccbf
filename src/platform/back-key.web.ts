import { useEffect } from 'react';

/** Escape stands for Android's Back. */
export function useBackKey(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack) return;
    const onKey = (event: KeyboardEvent) => event.key === 'Escape' && onBack();
    // Text fields stop key events from bubbling.
    document.addEventListener('keydown', onKey, true);
    return () => document.removeEventListener('keydown', onKey, true);
  }, [onBack]);
}
