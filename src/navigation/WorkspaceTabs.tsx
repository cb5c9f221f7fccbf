import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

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
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{
          headerShown: false,
          tabBarPosition: hasRail ? 'left' : 'bottom',
          sceneStyle: { paddingBottom: hasRail ? bottom : 0 },
        }}
        screenLayout={({ children }) => <ErrorBoundary>{children}</ErrorBoundary>}
      >
        <></>
      </Tabs.Navigator>
    </View>
  );
}
