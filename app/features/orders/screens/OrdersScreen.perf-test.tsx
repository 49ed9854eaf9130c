import { screen } from '@testing-library/react-native';
import { measureRenders } from 'reassure';

import { TestApp } from '@app/testing/TestApp';

import { startWithLongHistory } from '../testing/startWithLongHistory';

// Reassure serializes host props. An element in `refreshControl` would pull in React's whole fiber graph.
jest.mock('@app/hooks/useRefresh', () => ({ useRefresh: () => undefined }));

test('My orders: mount with 1,000 orders', async () => {
  const runtime = await startWithLongHistory(1000);

  await measureRenders(<TestApp runtime={runtime} />, {
    runs: 5,
    scenario: () => screen.findAllByTestId('order-row'),
  });
});
