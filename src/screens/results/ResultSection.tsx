import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Share from 'lucide-react-native/icons/share';
import { memo, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { planOf, textPlanOf } from '@/core/results/plan';
import { countsRows, type QueryResult } from '@/core/run/query-result';
import { useSettings } from '@/features/settings/store';
import {
  Badge,
  Button,
  formatCount,
  formatCountOf,
  formatMilliseconds,
  IconButton,
  oneLine,
  Spinner,
  Text,
  useLayout,
} from '@/ui';

import { ErrorPanel } from './ErrorPanel';
import { Grid } from './Grid';
import { PlanView, TextPlanView } from './PlanView';
import { offerExport } from './share-result';

const INLINE_ROWS = 5;
const INLINE_NOTICES = 20;
const tones = {
  running: 'accent',
  ok: 'success',
  error: 'danger',
  cancelled: 'warning',
  'not-run': 'dim',
} as const;

interface ResultProps {
  result: QueryResult;
  onStop: () => void;
  onShowError: (result: QueryResult) => void;
}

export function contentOf(result: QueryResult) {
  const [plan, textPlan] = [planOf(result), textPlanOf(result)];
  const hasGrid = result.columns.length > 0 && result.status !== 'error' && !plan && !textPlan;
  return { plan, textPlan, hasGrid };
}

function countOf(result: QueryResult): string | null {
  const { columns, rowCount, status } = result;
  if (status === 'error' || !countsRows(result)) return null;
  const rows = formatCountOf(rowCount, 'row');
  if (columns.length === 0) return `${rows} affected`;
  return `${rows} ${status === 'ok' ? 'returned' : 'so far'}`;
}

function Heading({
  result,
  onStop,
  onBack,
}: Omit<ResultProps, 'onShowError'> & { onBack?: () => void }) {
  const { status, commandTag, durationMs, statementIndex, sql } = result;
  const isCramped = useLayout().fontScale > 1.5;
  const tag =
    status === 'ok' ? (commandTag?.replace(/( \d+)+$/, '') ?? 'ok') : status.replace('-', ' ');
  const figures = [countOf(result), status !== 'not-run' && formatMilliseconds(durationMs)]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="min-h-11 flex-row items-center bg-card">
      {onBack && <IconButton icon={ArrowLeft} label="All results" onPress={onBack} />}
      <View className="min-w-0 flex-1 gap-1 px-3 py-1.5">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Badge label={tag} tone={tones[status]} />
          <Text size="secondary" weight="medium" maxFontSizeMultiplier={1.5}>
            {figures}
          </Text>
        </View>
        {!isCramped && (
          <Text size="secondary" tone="dim" numberOfLines={1}>
            {statementIndex + 1}. {oneLine(sql)}
          </Text>
        )}
      </View>
      {status === 'running' && <Spinner size={14} label="Running" />}
      {status === 'running' && (
        <Button small label="Stop" variant="danger" onPress={onStop} className="px-2" />
      )}
      {status !== 'running' && result.rows.length > 0 && (
        <IconButton
          icon={Share}
          size={16}
          label="Copy or share the result"
          onPress={() => offerExport(result)}
        />
      )}
    </View>
  );
}

function Notices({ notices }: Pick<QueryResult, 'notices'>) {
  const [all, setAll] = useState(false);
  if (notices.length === 0) return null;
  return (
    <View className="gap-1 px-3 py-2">
      {notices
        .slice(0, all ? undefined : INLINE_NOTICES)
        .map(({ severity, message, detail, hint }, index) => (
          <Text
            key={index}
            size="secondary"
            tone={severity === 'WARNING' ? 'warning' : 'dim'}
            selectable
          >
            {[`${severity}: ${message}`, detail, hint].filter(Boolean).join('\n').slice(0, 4000)}
          </Text>
        ))}
      {!all && notices.length > INLINE_NOTICES && (
        <Button
          small
          label={`Show all ${formatCount(notices.length)} notices`}
          onPress={() => setAll(true)}
        />
      )}
    </View>
  );
}

/** One statement of a script, with its first few rows. */
export const ResultSection = memo(function ResultSection({
  result,
  onExpand,
  onShowError,
  onStop,
}: ResultProps & { onExpand: (statementIndex: number) => void }) {
  const { rows, statementIndex, error } = result;
  const { plan, textPlan, hasGrid } = contentOf(result);
  return (
    <View
      role="region"
      aria-label={`Result ${statementIndex + 1}`}
      className="border-b border-border"
    >
      <Heading result={result} onStop={onStop} />
      {error && <ErrorPanel result={result} error={error} onShow={() => onShowError(result)} />}
      {plan && <PlanView plan={plan} />}
      {textPlan ? <TextPlanView plan={textPlan} /> : null}
      {hasGrid && (
        <Grid
          key={statementIndex}
          table={result}
          rowCount={Math.min(rows.length, INLINE_ROWS)}
          inline
        />
      )}
      {hasGrid && result.rowCount > Math.min(rows.length, INLINE_ROWS) && (
        <Button
          variant="borderless"
          label="Show more rows"
          onPress={() => onExpand(statementIndex)}
        />
      )}
      <Notices key={`notices ${statementIndex}`} notices={result.notices} />
    </View>
  );
});

/** One result, filling the pane. */
export function FullResult({ result, onStop, onBack }: ResultProps & { onBack?: () => void }) {
  const rowLimit = useSettings((settings) => settings.rowLimit);
  const [pages, setPages] = useState(1);
  const { rows, rowCount, notices } = result;
  const shown = Math.min(rows.length, rowLimit * pages);
  return (
    <View role="region" aria-label={`Result ${result.statementIndex + 1}`} className="flex-1">
      <Heading result={result} onStop={onStop} onBack={onBack} />
      <Grid table={result} rowCount={shown} />
      {notices.length > 0 && (
        <ScrollView className="max-h-32 grow-0 border-t border-border">
          <Notices notices={notices} />
        </ScrollView>
      )}
      {shown < rowCount && (
        <View className="min-h-9 flex-row items-center gap-2 border-t border-border px-3">
          <Text size="secondary" tone="dim" className="flex-1">
            First {formatCount(shown)} of {formatCountOf(rowCount, 'row')}
            {shown === rows.length && '. The rest were counted, not kept.'}
          </Text>
          {shown < rows.length && (
            <Button small label="Load more" onPress={() => setPages(pages + 1)} />
          )}
        </View>
      )}
    </View>
  );
}
