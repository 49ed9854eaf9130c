import { useState } from 'react';
import type { Meta } from '@storybook/react-native-web-vite';

import { neverReply } from '@app/testing/createMockServer';
import { createTestRuntime } from '@app/testing/createTestRuntime';
import { TestApp } from '@app/testing/TestApp';

import { createBookedSlots, fullWeekSlots } from '../testing/fixtures';
import { SlotPickerSheet } from './SlotPickerSheet';

function doNothing() {}

function SlotPickerStory({ scenario, language, colorScheme, ...sheetProps }) {
  const [runtime] = useState(() =>
    createTestRuntime({ ...scenario, language }),
  );
  return (
    <TestApp runtime={runtime} colorScheme={colorScheme}>
      <SlotPickerSheet
        isVisible
        onChoose={doNothing}
        onDismiss={doNothing}
        {...sheetProps}
      />
    </TestApp>
  );
}

export default {
  title: 'Screens/Slot picker',
  component: SlotPickerStory,
} satisfies Meta;

const slots = createBookedSlots({
  '2027-01-11T09:00': 8,
  '2027-01-11T13:00': 6,
});

export const Today = {};

export const Selected = {
  args: {
    scenario: { data: { slots } },
    selectedSlotStart: '2027-01-11T11:00:00+05:30',
  },
};

export const Busy = { args: { ...Selected.args, isBusy: true } };

export const FullWeek = {
  args: { scenario: { data: { slots: fullWeekSlots } } },
};

export const Loading = {
  args: {
    scenario: {
      configureServer: server => server.onGet('/slots').reply(neverReply),
    },
  },
};

export const Offline = {
  args: {
    scenario: {
      configureServer: server => server.onGet('/slots').networkError(),
    },
  },
};
