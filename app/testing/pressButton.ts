import { screen, type userEvent } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Presses a button, and lets the request that it starts finish. */
export async function pressButton(
  { user }: { user: ReturnType<typeof userEvent.setup> },
  name: string | RegExp,
): Promise<void> {
  await user.press(screen.getByRole('button', { name }));
  await advanceTime();
}
