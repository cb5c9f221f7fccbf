import { View } from 'react-native';

import { runInTab, useRuns } from '@/features/editor/runs';
import { findTab } from '@/features/editor/tabs';
import { useTransactions } from '@/features/workspace/sessions';
import { Button, Text } from '@/ui';

export function TransactionBar({ tabId }: { tabId: string }) {
  const status = useTransactions((byTab) => byTab[tabId] ?? 'idle');
  const running = useRuns((runs) => runs[tabId]?.running);
  if (status === 'idle') return null;
  const end = (sql: string) => {
    const tab = findTab(tabId);
    if (tab) void runInTab(tab, sql);
  };
  return (
    <View role="status" className="flex-row items-center gap-2 border-t border-border bg-card px-3">
      <Text weight="medium" tone={status === 'open' ? 'warning' : 'danger'} className="flex-1">
        {status === 'open' ? 'Open transaction' : 'Failed transaction'}
      </Text>
      {status === 'open' && (
        <Button small label="Commit" disabled={running} onPress={() => end('COMMIT;')} />
      )}
      <Button small label="Rollback" disabled={running} onPress={() => end('ROLLBACK;')} />
    </View>
  );
}
