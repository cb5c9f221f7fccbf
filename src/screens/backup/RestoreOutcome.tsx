import { View } from 'react-native';

import { describeError, endingOf, type RestoreReport } from '@/core/backup/restore/restore';
import { Badge, Button, Card, copyText, formatCount, formatCountOf, Notice, Text } from '@/ui';

import { ListNotice } from './ListNotice';

const MAX_SHOWN = 100;

function headline({ status, errorCount, database }: RestoreReport, server: string) {
  if (status === 'cancelled')
    return { tone: 'warning', title: 'The restore was cancelled' } as const;
  if (status === 'failed') return { tone: 'danger', title: 'The restore failed' } as const;
  const title = `Restored into ${database} on ${server}`;
  if (errorCount === 0) return { tone: 'success', title } as const;
  return {
    tone: 'warning',
    title: `${title}, with ${formatCountOf(errorCount, 'error')}`,
  } as const;
}

export function RestoreOutcome({ report, server }: { report: RestoreReport; server: string }) {
  const { errors, errorCount } = report;
  const copy = () => copyText(errors.map(describeError).join('\n\n'));
  const head = headline(report, server);
  return (
    <>
      <Notice {...head} detail={head.tone === 'success' ? undefined : endingOf[report.changes]} />
      <ListNotice tone="dim" title="Roles created, as NOLOGIN" items={report.createdRoles} />
      <ListNotice
        tone="warning"
        title="Left as they were, because their CREATE failed"
        items={report.skipped}
      />
      {errorCount > 0 && (
        <Card
          title={
            errorCount > MAX_SHOWN
              ? `First ${MAX_SHOWN} of ${formatCount(errorCount)} errors`
              : formatCountOf(errorCount, 'error')
          }
          action={<Button small label="Copy" accessibilityLabel="Copy the errors" onPress={copy} />}
          flush
        >
          {errors.slice(0, MAX_SHOWN).map(({ line, sqlState, message, statement }, index) => (
            <View key={index} className="gap-1 border-b border-border px-3 py-2">
              <View className="flex-row items-center gap-2">
                {line !== null && <Text weight="bold">Line {formatCount(line)}</Text>}
                {sqlState !== null && <Badge tone="danger" label={sqlState} />}
              </View>
              <Text selectable>{message}</Text>
              {statement !== null && (
                <Text size="secondary" tone="dim" numberOfLines={3} selectable>
                  {statement}
                </Text>
              )}
            </View>
          ))}
        </Card>
      )}
    </>
  );
}
