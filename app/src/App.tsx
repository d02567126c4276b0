import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, useState, type ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ToastProvider } from './components/Toast';
import { i18n } from './lib/i18n';
import type { Plugins } from './lib/ports/plugins';
import { TextScaleContext } from './lib/theme';
import { Navigation } from './Navigation';
import { createServices } from './services/createServices';
import { ServicesProvider } from './services/ServicesProvider';

// The splash stays until stored data is in and the first screen is drawn.
void SplashScreen.preventAutoHideAsync();

interface AppProps {
  plugins: Plugins;
  /** Enlarges text, for a host that has no font size setting of its own. */
  textScale?: number;
}

export function App({ plugins, textScale = 1 }: AppProps): ReactElement {
  const [services] = useState(() => createServices(plugins));
  const language = useStore(services.preferences.store, services.preferences.language);
  useLayoutEffect(() => void i18n.changeLanguage(language), [language]);

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <TextScaleContext value={textScale}>
          <StatusBar style="auto" />
          <KeyboardProvider>
            <ErrorBoundary onError={SplashScreen.hide}>
              <ServicesProvider services={services}>
                <ToastProvider>
                  <Navigation onReady={SplashScreen.hide} />
                </ToastProvider>
              </ServicesProvider>
            </ErrorBoundary>
          </KeyboardProvider>
        </TextScaleContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
