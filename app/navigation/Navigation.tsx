import { type ReactElement, useEffect } from 'react';
import { StatusBar } from 'react-native';
import {
  type InitialState,
  NavigationContainer,
} from '@react-navigation/native';
import { ErrorBoundary } from 'react-error-boundary';

import { api } from '@app/api';
import { CrashScreen } from '@app/components/CrashScreen';
import { useSaveLanguage } from '@app/hooks/useSaveLanguage';
import { useSynchronization } from '@app/hooks/useSynchronization';
import { useAppDispatch } from '@app/redux';
import { useServices } from '@app/services';
import { useTheme } from '@app/theme';

import { RootStack } from './RootStack';

export function Navigation({
  initialState,
}: {
  initialState?: InitialState;
}): ReactElement {
  const { system } = useServices();
  const theme = useTheme();
  const dispatch = useAppDispatch();
  useSynchronization();
  useSaveLanguage();
  useEffect(() => system.hideSplashScreen(), [system]);

  return (
    <>
      <StatusBar
        barStyle={
          theme.colorScheme === 'dark' ? 'light-content' : 'dark-content'
        }
      />
      <ErrorBoundary
        FallbackComponent={CrashScreen}
        // Cached data may have caused the crash, and would cause it again.
        onReset={() => dispatch(api.util.resetApiState())}
      >
        <NavigationContainer
          initialState={initialState}
          theme={theme.navigation}
          documentTitle={{ enabled: false }}
        >
          <RootStack />
        </NavigationContainer>
      </ErrorBoundary>
    </>
  );
}
