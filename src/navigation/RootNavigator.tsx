import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';

import { BackupScreen } from '@/screens/backup/BackupScreen';
import { RestoreScreen } from '@/screens/backup/RestoreScreen';
import { ConnectionFormScreen } from '@/screens/connection-form/ConnectionFormScreen';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { LocalServerScreen } from '@/screens/server/LocalServerScreen';
import { AboutScreen } from '@/screens/settings/AboutScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { ErrorBoundary, useTheme } from '@/ui';

import type { RootRoutes } from './routes';
import { WorkspaceTabs } from './WorkspaceTabs';

const Stack = createNativeStackNavigator<RootRoutes>();

export function RootNavigator() {
  const { scheme, colors } = useTheme();
  const theme = useMemo(
    () => ({
      fonts: DarkTheme.fonts,
      dark: scheme === 'dark',
      colors: {
        ...colors,
        primary: colors.accent,
        background: colors.page,
        notification: colors.accent,
      },
    }),
    [scheme, colors],
  );
  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: 'slide_from_right' }}
        screenLayout={({ children, navigation }) => (
          <ErrorBoundary onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
            {children}
          </ErrorBoundary>
        )}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="ConnectionForm" component={ConnectionFormScreen} />
        <Stack.Screen name="LocalServer" component={LocalServerScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Workspace" component={WorkspaceTabs} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Restore" component={RestoreScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
