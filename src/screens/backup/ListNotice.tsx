import { formatCount, Notice, Text, type Tone } from '@/ui';

const MAX_SHOWN = 50;

/** A notice with a line for each item. Nothing is drawn for none. */
export function ListNotice({ tone, title, items }: { tone: Tone; title: string; items: string[] }) {
  if (items.length === 0) return null;
  const more = items.length - MAX_SHOWN;
  const shown = [
    ...items.slice(0, MAX_SHOWN),
    ...(more > 0 ? [`and ${formatCount(more)} more`] : []),
  ];
  return (
    <Notice tone={tone} title={title}>
      <Text size="secondary" selectable>
        {shown.join('\n')}
      </Text>
    </Notice>
  );
}
