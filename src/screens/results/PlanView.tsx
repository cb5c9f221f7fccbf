import { ScrollView, View } from 'react-native';

import type { Plan, PlanStep } from '@/core/results/plan';
import { formatCount, formatMilliseconds, Text } from '@/ui';

function rowsOf({ actualRows, estimatedRows = 0 }: PlanStep): string {
  const expected = formatCount(Math.round(estimatedRows));
  return actualRows === undefined
    ? `about ${expected} rows`
    : `${formatCount(Math.round(actualRows))} rows, ${expected} expected`;
}

/** Each bar is the step's own share of the whole, without the steps beneath it. */
export function PlanView({ plan: { analyzed, total, steps } }: { plan: Plan }) {
  const amount = (value: number) =>
    analyzed ? formatMilliseconds(value) : `cost ${value.toFixed(1)}`;
  const largest = Math.max(total, ...steps.map(({ own }) => own)) || 1;
  return (
    <View aria-label="Query plan" className="px-3 py-2">
      <Text size="secondary" tone="dim" className="pb-1">
        In all: {amount(total)}
      </Text>
      {steps.map((step, index) => (
        <View
          key={index}
          className="gap-1 border-l border-field py-1.5 pl-2"
          style={{ marginLeft: Math.min(step.depth, 10) * 12 }}
        >
          <Text weight="medium">{step.title}</Text>
          <View className="h-1 bg-quiet">
            <View className="h-1 bg-accent" style={{ width: `${(step.own / largest) * 100}%` }} />
          </View>
          <Text size="secondary" tone="dim">
            {[`${amount(step.own)} · ${rowsOf(step)}`, ...step.details].join('\n')}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function TextPlanView({ plan }: { plan: string }) {
  return (
    <ScrollView horizontal aria-label="Query plan">
      <Text selectable className="px-3 py-2">
        {plan}
      </Text>
    </ScrollView>
  );
}
