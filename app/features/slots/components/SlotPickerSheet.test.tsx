import { useState } from 'react';
import { Dimensions, View } from 'react-native';
import { act, screen } from '@testing-library/react-native';

import { neverReply } from '@app/testing/createMockServer';
import { createSlots } from '@app/testing/fixtures';
import { advanceTime, renderComponent } from '@app/testing/renderApp';

import { createBookedSlots, fullWeekSlots } from '../testing/fixtures';
import { SlotPickerSheet } from './SlotPickerSheet';

const getRadio = name => screen.getByRole('radio', { name });
const getButton = name => screen.getByRole('button', { name });

async function renderPicker(scenario = {}, initialProps = {}) {
  const onChoose = jest.fn();
  let setProps;
  function Parent() {
    const [props, setState] = useState(initialProps);
    setProps = setState;
    return (
      <SlotPickerSheet
        isVisible
        onChoose={onChoose}
        onDismiss={() => {}}
        {...props}
      />
    );
  }
  const app = await renderComponent(<Parent />, scenario);
  async function updateProps(props) {
    act(() => setProps(props));
    await advanceTime();
  }
  return { ...app, onChoose, updateProps };
}

test('shows 7 days, and the 5 slots of the first', async () => {
  await renderPicker();

  expect(screen.getAllByRole('radio', { name: /January/ })).toHaveLength(7);
  expect(screen.getAllByRole('radio', { name: /[ap]m/ })).toHaveLength(5);
});

test('a day is 44 dp wide on a 320 dp screen', async () => {
  Dimensions.set({ window: { ...Dimensions.get('window'), width: 320 } });

  await renderPicker();

  expect(getRadio('Monday, 11 January')).toHaveStyle({ minWidth: 44 });
});

test('chooses the selected slot of another day', async () => {
  const { user, onChoose } = await renderPicker();

  await user.press(getRadio('Monday, 11 January'));
  await user.press(getRadio('11 am – 1 pm'));
  await user.press(getButton('Choose Mon, 11 am – 1 pm'));

  expect(onChoose).toHaveBeenCalledWith(
    expect.objectContaining({ slotStart: '2027-01-11T11:00:00+05:30' }),
  );
});

test('a slot selected on a day that is no longer shown cannot be chosen', async () => {
  const { user } = await renderPicker();

  await user.press(getRadio('3 – 5 pm'));
  await user.press(getRadio('Monday, 11 January'));

  expect(getButton('Choose a time')).toBeDisabled();
});

test('a slot within the lead time is disabled', async () => {
  await renderPicker();

  expect(getRadio('11 am – 1 pm')).toHaveTextContent(/Too late to book/);
  expect(getRadio('11 am – 1 pm')).toBeDisabled();
});

test('a full slot is disabled', async () => {
  const slots = createBookedSlots({ '2027-01-10T15:00': 8 });
  await renderPicker({ data: { slots } });

  expect(getRadio('3 – 5 pm')).toHaveTextContent(/Full/);
  expect(getRadio('3 – 5 pm')).toBeDisabled();
});

test('a nearly full slot shows what is left', async () => {
  const slots = createBookedSlots({ '2027-01-10T15:00': 6 });
  await renderPicker({ data: { slots } });

  expect(getRadio('3 – 5 pm')).toHaveTextContent(/2 left/);
});

test('opens on the first day that has a free slot', async () => {
  const slots = createSlots().map(slot => ({
    ...slot,
    isBookable: slot.date > '2027-01-11',
  }));
  await renderPicker({ data: { slots } });

  expect(getRadio('Tuesday, 12 January')).toBeChecked();
});

test('says so when the whole week is full', async () => {
  await renderPicker({ data: { slots: fullWeekSlots } });

  expect(screen.getByText(/^The next 7 days are fully booked/)).toBeVisible();
});

test('opens on `selectedSlotStart`', async () => {
  await renderPicker({}, { selectedSlotStart: '2027-01-14T09:30:00Z' });

  expect(getButton('Choose Thu, 3 – 5 pm')).toBeEnabled();
});

test('forgets an unconfirmed selection when it reopens', async () => {
  const { user, updateProps } = await renderPicker();
  await user.press(getRadio('3 – 5 pm'));

  await updateProps({ isVisible: false });
  await updateProps({ isVisible: true });

  expect(getRadio('3 – 5 pm')).not.toBeChecked();
});

test('at 19:00 UTC on 10 January, the first day is 11 January from 9 am', async () => {
  const { server } = await renderPicker({
    now: '2027-01-10T19:00:00Z',
    data: { slots: createSlots('2027-01-11') },
  });

  expect(server.history.get.at(-1).params).toEqual({ from: '2027-01-11' });
  expect(getRadio('Monday, 11 January')).toHaveTextContent('Today11');
  expect(getRadio('9 – 11 am')).toBeEnabled();
});

describe('calendar', () => {
  async function openCalendar() {
    const DatePicker = props => <View testID="calendar" {...props} />;
    const { user } = await renderPicker({ services: { DatePicker } });
    await user.press(getButton('Pick from calendar'));
    return screen.getByTestId('calendar').props;
  }

  test('is limited to the 7 days', async () => {
    expect(await openCalendar()).toMatchObject({
      minimumDate: '2027-01-10',
      maximumDate: '2027-01-16',
    });
  });

  test('selects a day, and closes', async () => {
    const { onSelect } = await openCalendar();

    act(() => onSelect('2027-01-15'));

    expect(getRadio('Friday, 15 January')).toBeChecked();
    expect(screen.queryByTestId('calendar')).toBeNull();
  });
});

describe('fresh data', () => {
  async function renderAndFillSlot() {
    const picker = await renderPicker();
    await picker.user.press(getRadio('3 – 5 pm'));
    picker.data.slots = createBookedSlots({ '2027-01-10T15:00': 8 });
    return picker;
  }

  test('is fetched each time the picker opens', async () => {
    const { updateProps } = await renderAndFillSlot();

    await updateProps({ isVisible: false });
    await updateProps({ isVisible: true });

    expect(getRadio('3 – 5 pm')).toBeDisabled();
  });

  test('is fetched after a refusal', async () => {
    const { updateProps } = await renderAndFillSlot();

    await updateProps({ error: { code: 'slot_full' } });

    expect(getRadio('3 – 5 pm')).toBeDisabled();
  });

  test('deselects a slot that fills while the picker is open', async () => {
    await renderAndFillSlot();

    await advanceTime(31_000);

    expect(getButton('Choose a time')).toBeDisabled();
  });

  test('is not fetched while the picker is closed', async () => {
    const { server } = await renderPicker({}, { isVisible: false });

    await advanceTime(31_000);

    expect(server.history.get.map(({ url }) => url)).not.toContain('/slots');
  });
});

test('shows a skeleton while loading', async () => {
  await renderPicker({
    configureServer: server => server.onGet('/slots').reply(neverReply),
  });

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
});

test('a failed load can be retried', async () => {
  const { user, server } = await renderPicker({
    configureServer: mock => mock.onGet('/slots').networkError(),
  });
  server.onGet('/slots').reply(200, createSlots());

  await user.press(getButton('Try again'));
  await advanceTime();

  expect(getRadio('3 – 5 pm')).toBeEnabled();
});
