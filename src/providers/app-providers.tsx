import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_500Medium } from '@expo-google-fonts/figtree/500Medium';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { useFonts } from 'expo-font';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import type { Adapters } from '@/adapters/adapters';
import { FlashMessages } from '@/components/ui/flash-messages';
import { useDeviceStatus } from '@/hooks/use-device-status';
import { useStoredSession } from '@/hooks/use-stored-session';
import { AdaptersContext } from '@/providers/adapters-context';

const FONT_FILES = { Figtree_400Regular, Figtree_500Medium, Figtree_600SemiBold, Figtree_700Bold };

export function AppProviders({ adapters, children }: { adapters: Adapters; children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);
  const isSessionRestored = useStoredSession(adapters);
  useDeviceStatus();

  if (!isSessionRestored || !(areFontsLoaded || fontError)) return null;
  return (
    <AdaptersContext value={adapters}>
      <GestureHandlerRootView style={styles.root}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            {children}
            <FlashMessages />
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AdaptersContext>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
