import Pencil from 'lucide-react-native/icons/pencil';
import PanelLeft from 'lucide-react-native/icons/panel-left';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { closeTab, sessionOf, useRuns } from '@/features/editor/runs';
import {
  activateTab,
  addTab,
  changeTab,
  findTab,
  putTab,
  tabsOf,
  useTabs,
} from '@/features/editor/tabs';
import { useTransactions } from '@/features/workspace/sessions';
import { useWorkspace } from '@/features/workspace/store';
import {
  Badge,
  confirm,
  IconButton,
  prompt,
  reportFailure,
  showMenu,
  Spinner,
  Tappable,
  Text,
  toast,
  useTheme,
} from '@/ui';

import { openInNewTab } from '../workspace/useOpenInEditor';
import { bridge } from './editor-actions';

const rename = (id: string) =>
  prompt({
    title: 'Rename tab',
    action: 'Rename',
    field: { label: 'Name', defaultValue: findTab(id)?.title },
    submit(title) {
      if (title.trim() === '') throw new Error('Enter a name.');
      changeTab(id, { title: title.trim() });
    },
  });

async function close(id: string): Promise<void> {
  await bridge.flush();
  const tab = findTab(id);
  if (!tab) return;
  const { hasUnfinishedWork, busy } = sessionOf(tab);
  const description = busy
    ? 'Its running statement will be cancelled.'
    : 'Its open transaction will be rolled back.';
  if (
    hasUnfinishedWork &&
    !(await confirm({
      title: `Close "${tab.title}"?`,
      description,
      action: 'Close tab',
      destructive: true,
    }))
  )
    return;
  if (tabsOf(tab.connectionId).length === 1)
    addTab({ connectionId: tab.connectionId, database: tab.database });
  await closeTab(tab);
  if (tab.sql.trim() === '') return;
  const undo = () => {
    putTab(tab);
    activateTab(id);
    toast.dismiss(id);
  };
  toast.info(`Closed "${tab.title}"`, {
    id,
    duration: 10_000,
    action: { label: 'Undo', onClick: undo },
  });
}

function Tab({
  id,
  active,
  onPlace,
}: {
  id: string;
  active: boolean;
  onPlace: (x: number) => void;
}) {
  const { colors } = useTheme();
  const [x, setX] = useState(0);
  const [title, database, role] = useTabs(
    useShallow(({ tabs }) => {
      const tab = tabs.find((open) => open.id === id);
      return [tab?.title ?? '', tab?.database, tab?.role];
    }),
  );
  const transaction = useTransactions((byTab) => byTab[id] ?? 'idle');
  const running = useRuns((runs) => runs[id]?.running);
  useEffect(() => {
    if (active) onPlace(x);
  }, [active, x, onPlace]);
  const offerActions = () =>
    showMenu({
      title,
      items: [
        { label: 'Rename', icon: Pencil, onPress: () => rename(id) },
        {
          label: 'Close tab',
          icon: X,
          destructive: true,
          onPress: () => close(id).catch(reportFailure('The tab stays open')),
        },
      ],
    });

  return (
    <Tappable
      role="tab"
      aria-selected={active}
      onPress={active ? offerActions : () => activateTab(id)}
      onLongPress={offerActions}
      onLayout={({ nativeEvent }) => setX(nativeEvent.layout.x)}
      className="min-h-11 min-w-[104px] max-w-[200px] flex-row items-center gap-2 border-b-2 border-r border-r-border px-3"
      style={{
        borderBottomColor: active ? colors.accent : 'transparent',
        backgroundColor: active ? colors.card : 'transparent',
      }}
    >
      <View className="shrink">
        <Text weight="medium" tone={active ? undefined : 'dim'} numberOfLines={1}>
          {title}
        </Text>
        <Text size="label" tone="dim" numberOfLines={1}>
          {role ? `${role}@${database}` : database}
        </Text>
      </View>
      {running && <Spinner size={12} label="Running" />}
      {transaction !== 'idle' && (
        <Badge
          label={transaction === 'open' ? 'tx' : 'failed'}
          tone={transaction === 'open' ? 'warning' : 'danger'}
        />
      )}
    </Tappable>
  );
}

export function TabStrip({
  activeId,
  onToggleExplorer,
}: {
  activeId: string;
  onToggleExplorer?: () => void;
}) {
  const connectionId = useWorkspace((workspace) => workspace.connectionId);
  const ids = useTabs(useShallow((state) => tabsOf(connectionId, state).map(({ id }) => id)));
  const strip = useRef<ScrollView>(null);
  const [activeX, setActiveX] = useState(0);
  useEffect(() => strip.current?.scrollTo({ x: activeX - 60 }), [activeX]);
  return (
    <View className="flex-row items-center border-b border-border bg-bar">
      {onToggleExplorer && (
        <IconButton icon={PanelLeft} label="Show or hide the explorer" onPress={onToggleExplorer} />
      )}
      <ScrollView
        ref={strip}
        horizontal
        role="tablist"
        aria-label="Editor tabs"
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="always"
      >
        {ids.map((id) => (
          <Tab key={id} id={id} active={id === activeId} onPlace={setActiveX} />
        ))}
      </ScrollView>
      <IconButton icon={Plus} label="New tab" onPress={openInNewTab} />
    </View>
  );
}
