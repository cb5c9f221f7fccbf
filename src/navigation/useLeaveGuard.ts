import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { confirm } from '@/ui';

/** Asks before Back, a swipe or a button leaves the screen. */
export function useLeaveGuard(guarded: boolean, question: Parameters<typeof confirm>[0]): void {
  const navigation = useNavigation();
  usePreventRemove(guarded, async ({ data }) => {
    if (await confirm(question)) navigation.dispatch(data.action);
  });
}
