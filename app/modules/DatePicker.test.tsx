import { Platform } from 'react-native';
import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

function createElement(props = {}) {
  return (
    <DatePicker
      date="2027-01-12"
      minimumDate="2027-01-11"
      maximumDate="2027-01-17"
      language="hi"
      onSelect={jest.fn()}
      onDismiss={jest.fn()}
      {...props}
    />
  );
}

function getPickerProps() {
  return DateTimePicker.mock.lastCall[0];
}

test('passes whole local days as the value and range', () => {
  render(createElement());

  expect(getPickerProps()).toMatchObject({
    value: new Date(2027, 0, 12, 12),
    minimumDate: new Date(2027, 0, 11),
    maximumDate: new Date(2027, 0, 17, 23, 59, 59, 999),
  });
});

test.each([0, 23])('reports the local day of a selection at hour %i', hour => {
  const onSelect = jest.fn();
  render(createElement({ onSelect }));

  getPickerProps().onValueChange({}, new Date(2027, 0, 14, hour));

  expect(onSelect).toHaveBeenCalledWith('2027-01-14');
});

test('keeps its handlers stable when the callbacks change', () => {
  render(createElement());
  const { onValueChange, onDismiss } = getPickerProps();

  screen.rerender(createElement());

  expect(getPickerProps().onValueChange).toBe(onValueChange);
  expect(getPickerProps().onDismiss).toBe(onDismiss);
});

test('reports a dismissal to the latest callback', () => {
  const onDismiss = jest.fn();
  render(createElement());
  screen.rerender(createElement({ onDismiss }));

  getPickerProps().onDismiss();

  expect(onDismiss).toHaveBeenCalled();
});

test.each([
  ['android', 'default'],
  ['ios', 'inline'],
])('on %s uses the display %s', (platform, display) => {
  Platform.OS = platform;

  render(createElement());

  expect(getPickerProps().display).toBe(display);
});
