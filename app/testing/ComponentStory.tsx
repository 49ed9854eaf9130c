import { type ReactElement, type ReactNode, useState } from 'react';

import type { Language } from '@app/api';
import { ScreenLayout } from '@app/components/ScreenLayout';
import type { ColorScheme } from '@app/theme';

import { createTestRuntime } from './createTestRuntime';
import { TestApp } from './TestApp';

interface Props {
  language?: Language;
  colorScheme?: ColorScheme;
  children: ReactNode;
}

/** A shared component on an otherwise empty screen. */
export function ComponentStory({
  language,
  colorScheme,
  children,
}: Props): ReactElement {
  const [runtime] = useState(() => createTestRuntime({ language }));
  return (
    <TestApp runtime={runtime} colorScheme={colorScheme}>
      <ScreenLayout>{children}</ScreenLayout>
    </TestApp>
  );
}
