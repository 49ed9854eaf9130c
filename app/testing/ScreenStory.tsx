import { type ReactElement, useState } from 'react';

import type { Language } from '@app/api';
import type { ColorScheme } from '@app/theme';

import { createTestRuntime, type Scenario } from './createTestRuntime';
import { TestApp } from './TestApp';

interface Props {
  scenario: Scenario;
  language?: Language;
  colorScheme?: ColorScheme;
}

/** The whole app, started in `scenario`. */
export function ScreenStory({
  scenario,
  language,
  colorScheme,
}: Props): ReactElement {
  const [runtime] = useState(() =>
    createTestRuntime({ ...scenario, language }),
  );
  return <TestApp runtime={runtime} colorScheme={colorScheme} />;
}
