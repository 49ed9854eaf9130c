import {
  createTestRuntime,
  type Scenario,
  type TestRuntime,
} from './createTestRuntime';

/** Starts the store with no screens, and waits until the stored state is restored. */
export async function startStore(
  scenario: Scenario = {},
): Promise<TestRuntime> {
  const runtime = createTestRuntime(scenario);
  await jest.advanceTimersByTimeAsync(10);
  return runtime;
}
