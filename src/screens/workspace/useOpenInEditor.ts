import { useNavigation } from '@react-navigation/native';

import { addTab } from '@/features/editor/tabs';
import { activeTab, useWorkspace } from '@/features/workspace/store';

/** In the current tab's database and role, unless another database is named. */
export function openInNewTab({
  database,
  ...content
}: { sql?: string; title?: string; database?: string } = {}): void {
  const { connectionId, homeDatabase } = useWorkspace.getState();
  const current = activeTab();
  addTab({
    ...content,
    connectionId,
    database: database ?? current?.database ?? homeDatabase,
    role: current?.role,
  });
}

export function useOpenInEditor(): typeof openInNewTab {
  const navigation = useNavigation();
  return (content) => {
    openInNewTab(content);
    navigation.navigate('Workspace', { screen: 'Editor' });
  };
}
