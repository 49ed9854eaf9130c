import { screen } from '@testing-library/react-native';
import { measureRenders } from 'reassure';

import { TestApp } from '@app/testing/TestApp';

import { startWithLongHistory } from '../testing/startWithLongHistory';

test('My orders opens with 1,000 orders', async () => {
  const runtime = await startWithLongHistory(1000);

  await measureRenders(<TestApp runtime={runtime} />, {
    scenario: () => screen.findAllByTestId('order-row'),
  });
});
