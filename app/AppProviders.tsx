import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';

import { ToastProvider } from '@app/components/Toast';
import { LanguageProvider } from '@app/i18n/LanguageProvider';
import type { PersistedStore } from '@app/redux/store';
import { type DeviceServices, ServicesContext } from '@app/services';
import { type ColorScheme, ThemeProvider } from '@app/theme';

interface Props extends PersistedStore {
  services: DeviceServices;
  colorScheme?: ColorScheme;
  children: ReactNode;
}

/** Renders `children` once the stored state is restored. */
export function AppProviders({
  services,
  store,
  persistor,
  colorScheme,
  children,
}: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <PersistGate persistor={persistor}>
                <LanguageProvider>
                  <ThemeProvider colorScheme={colorScheme}>
                    <ToastProvider>{children}</ToastProvider>
                  </ThemeProvider>
                </LanguageProvider>
              </PersistGate>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
