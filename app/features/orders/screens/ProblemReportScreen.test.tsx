import { screen } from '@testing-library/react-native';

import { refuse } from '@app/testing/createMockServer';
import { completedOrder } from '@app/testing/fixtures';
import { pressButton } from '@app/testing/pressButton';
import { renderApp } from '@app/testing/renderApp';

import { createReportScenario } from '../testing/scenarios';

const REPORT_URL = `/orders/${completedOrder.id}/problem-reports`;

const getNotesField = () => screen.getByLabelText('Tell us more (optional)');

async function renderReport(scenario) {
  const app = await renderApp(createReportScenario(scenario));
  app.server
    .onPost(REPORT_URL)
    .reply(201, { ...completedOrder, isProblemReported: true });
  return app;
}

async function fillReport({ user }) {
  await user.press(
    screen.getByRole('radio', { name: "The weight wasn't right" }),
  );
  await user.paste(getNotesField(), 'It was 25 kg at home.');
}

test('the report carries the type and the note', async () => {
  const app = await renderReport();

  await fillReport(app);
  await pressButton(app, 'Send report');

  expect(JSON.parse(app.server.history.post[0].data)).toEqual({
    type: 'weight',
    notes: 'It was 25 kg at home.',
  });
});

test('a sent report returns to the order with no discard prompt', async () => {
  const app = await renderReport();

  await fillReport(app);
  await pressButton(app, 'Send report');

  expect(screen.getByText('We have your report')).toBeOnTheScreen();
  expect(screen.queryByText('Discard your changes?')).toBeNull();
});

test('a report with no type is refused', async () => {
  const app = await renderReport();

  await pressButton(app, 'Send report');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Choose what went wrong.',
  );
  expect(app.server.history.post).toEqual([]);
});

test('offline, the report is blocked and the note is kept', async () => {
  const app = await renderReport({ isCached: true, isConnected: false });

  await fillReport(app);
  await pressButton(app, 'Send report');

  expect(
    screen.getByText("You're offline. Connect and try again."),
  ).toBeOnTheScreen();
  expect(getNotesField()).toHaveDisplayValue('It was 25 kg at home.');
});

test("past the server's report limit, the seller is offered a call", async () => {
  const app = await renderReport();
  app.server.onPost(REPORT_URL).reply(
    ...refuse(422, 'validation_failed', {
      fields: { type: ['limit_reached'] },
    }),
  );

  await fillReport(app);
  await pressButton(app, 'Send report');

  expect(screen.getByRole('button', { name: /Call us/ })).toBeOnTheScreen();
});

test('closing an edited report asks first', async () => {
  const app = await renderReport();

  await fillReport(app);
  await pressButton(app, 'Close');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('closing an untouched report returns to the order', async () => {
  const app = await renderReport();

  await pressButton(app, 'Close');

  expect(
    screen.getByRole('heading', { name: 'Order TZ-9R3D8' }),
  ).toBeOnTheScreen();
});
