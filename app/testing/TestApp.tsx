import type { ReactElement, ReactNode } from 'react';

import { AppProviders } from '@app/AppProviders';
import { Navigation } from '@app/navigation/Navigation';
import type { ColorScheme } from '@app/theme';

import type { TestRuntime } from './createTestRuntime';

interface Props {
  runtime: TestRuntime;
  colorScheme?: ColorScheme;
  /** Rendered instead of the app's screens. */
  children?: ReactNode;
}

export function TestApp({
  runtime,
  colorScheme,
  children,
}: Props): ReactElement {
  const { services, store, persistor, navigationState } = runtime;
  return (
    <AppProviders {...{ services, store, persistor, colorScheme }}>
      {children ?? <Navigation initialState={navigationState} />}
    </AppProviders>
  );
}
