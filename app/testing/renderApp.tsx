import type { ReactElement } from 'react';
import { act, render, screen, userEvent } from '@testing-library/react-native';

import {
  createTestRuntime,
  type Scenario,
  type TestRuntime,
} from './createTestRuntime';
import { TestApp } from './TestApp';

interface RenderedApp extends TestRuntime {
  user: ReturnType<typeof userEvent.setup>;
}

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs = 100): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function renderScenario(
  scenario: Scenario,
  element?: ReactElement,
): Promise<RenderedApp> {
  const runtime = createTestRuntime(scenario);
  render(<TestApp runtime={runtime}>{element}</TestApp>);
  // The first pass restores the stored state, and the second answers the first screen's requests.
  await advanceTime();
  await advanceTime();
  return { ...runtime, user: userEvent.setup() };
}

/** Starts the whole app, with its real navigation and store. */
export function renderApp(scenario: Scenario = {}): Promise<RenderedApp> {
  return renderScenario(scenario);
}

/** Renders one component inside the app's providers. */
export function renderComponent(
  element: ReactElement,
  scenario: Scenario = {},
): Promise<RenderedApp> {
  return renderScenario(scenario, element);
}

/** Kills `app` after its pending writes, and starts it again on the same storage. */
export async function restartApp(
  app: TestRuntime,
  scenario: Scenario = {},
): Promise<RenderedApp> {
  await advanceTime(500);
  screen.unmount();
  app.persistor.pause();
  return renderApp({ data: app.data, ...scenario, storage: app.storage });
}
