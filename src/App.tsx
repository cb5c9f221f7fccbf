import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { useSettings } from '@/features/settings/store';
import { loadStoredData, useStartup } from '@/features/startup';
import { RootNavigator } from '@/navigation/RootNavigator';
import { Button, EmptyState, palettes, UiProvider } from '@/ui';
import { fontFiles } from '@/ui/font-files';

void preventAutoHideAsync();
void loadStoredData();

export function App() {
  const [fontsLoaded, fontError] = useFonts(fontFiles);
  const { finished, failure } = useStartup();
  const theme = useSettings((settings) => settings.theme);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = theme === 'system' ? systemScheme : theme;
  const ready = finished && (fontsLoaded || fontError !== null);

  useEffect(() => {
    void setBackgroundColorAsync(palettes[scheme].page);
  }, [scheme]);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  if (!ready) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <UiProvider scheme={scheme}>
            <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
            {failure === null ? (
              <RootNavigator />
            ) : (
              <EmptyState icon={HardDrive} title="Saved data could not be read" hint={failure}>
                <Button label="Try again" variant="main" onPress={loadStoredData} />
              </EmptyState>
            )}
          </UiProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
