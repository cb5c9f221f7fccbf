import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EditorScreen } from '@/screens/editor/EditorScreen';
import { ExplorerScreen } from '@/screens/explorer/ExplorerScreen';
import { FavoritesScreen } from '@/screens/favorites/FavoritesScreen';
import { HistoryScreen } from '@/screens/history/HistoryScreen';
import { InfoScreen } from '@/screens/info/InfoScreen';
import { WorkspaceHeader } from '@/screens/workspace/WorkspaceHeader';
import { ErrorBoundary, useLayout } from '@/ui';

import type { WorkspaceRoutes } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<WorkspaceRoutes>();

export function WorkspaceTabs() {
  const { hasRail } = useLayout();
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-page"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        <WorkspaceHeader />
        <Tabs.Navigator
          tabBar={(props) => <TabBar {...props} />}
          screenOptions={{
            headerShown: false,
            tabBarPosition: hasRail ? 'left' : 'bottom',
            sceneStyle: { paddingBottom: hasRail ? bottom : 0 },
          }}
          screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
        >
          <Tabs.Screen name="Editor" component={EditorScreen} />
          <Tabs.Screen name="Explorer" component={ExplorerScreen} />
          <Tabs.Screen name="History" component={HistoryScreen} />
          <Tabs.Screen name="Favorites" component={FavoritesScreen} />
          <Tabs.Screen name="Info" component={InfoScreen} />
        </Tabs.Navigator>
      </KeyboardAvoidingView>
    </View>
  );
}
