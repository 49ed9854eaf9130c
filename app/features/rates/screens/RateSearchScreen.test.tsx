import { screen } from '@testing-library/react-native';

import { renderApp } from '@app/testing/renderApp';

import { searchRoutes } from '../testing/fixtures';

async function searchFor(query, scenario = {}) {
  const app = await renderApp({ routes: searchRoutes, ...scenario });
  await app.user.paste(screen.getByRole('searchbox'), query);
  return app;
}

test('a result shows the item, its category and its rate', async () => {
  await searchFor('pankha');

  expect(screen.getByTestId('rate-match')).toHaveTextContent(
    /Ceiling fan.*Iron, steel.*₹35 \/ kg/,
  );
});

test('search works offline, under the outdated banner', async () => {
  await searchFor('गत्ता', { isCached: true, isConnected: false });

  expect(screen.getByText('Cardboard boxes')).toBeOnTheScreen();
  expect(screen.getByText(/may be outdated/)).toBeOnTheScreen();
});

test('a result opens its category with the item expanded', async () => {
  const { user } = await searchFor('pankha');

  await user.press(screen.getByTestId('rate-match'));

  expect(
    await screen.findByRole('button', { name: /^Ceiling fan, ₹35/ }),
  ).toBeExpanded();
});

test('a query with no match is quoted as typed', async () => {
  await searchFor('<b>{{sofa}}');

  expect(screen.getByText('No rate for “<b>{{sofa}}”')).toBeOnTheScreen();
});

test('offline with no cache, the screen asks for a connection', async () => {
  await renderApp({ routes: searchRoutes, isConnected: false });

  expect(
    screen.getByRole('heading', { name: "You're offline" }),
  ).toBeOnTheScreen();
});
