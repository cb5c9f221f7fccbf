import { useNavigation } from '@react-navigation/native';

import { openWorkspace } from '@/features/workspace/store';

export function useEnterWorkspace(): typeof openWorkspace {
  const navigation = useNavigation();
  return async (connectionId, database) => {
    await openWorkspace(connectionId, database);
    navigation.navigate('Workspace', { screen: 'Editor' }, { pop: true });
  };
}
