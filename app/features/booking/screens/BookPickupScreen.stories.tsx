import type { Meta, StoryObj } from '@storybook/react-native-web-vite';
import { screen } from 'storybook/test';

import { createButtonPlay } from '@app/testing/createButtonPlay';
import { neverReply, refuse } from '@app/testing/createMockServer';
import {
  areas,
  categories,
  completedOrder,
  homeAddress,
  shopAddress,
} from '@app/testing/fixtures';
import { ScreenStory } from '@app/testing/ScreenStory';

import {
  type BookingScenario,
  completeDraft,
  createBookingScenario,
  createDraftPhotos,
  PHOTOS_URL,
  slotsWithDraftSlotFull,
} from '../testing/fixtures';

export default {
  title: 'Screens/Book pickup',
  component: ScreenStory,
} satisfies Meta;

type Story = StoryObj<typeof ScreenStory>;

function createStory(scenario: BookingScenario = {}): Story {
  const defaults = { draft: completeDraft, isCached: true };
  return {
    args: { scenario: createBookingScenario({ ...defaults, ...scenario }) },
  };
}

/** Taps Submit, and waits for the text that has `resultKey`. */
function createSubmitStory(scenario: BookingScenario, resultKey?): Story {
  return {
    ...createStory(scenario),
    play: async ({ loaded: { t }, userEvent }) => {
      await userEvent.click(await screen.findByTestId('booking-submit'));
      if (resultKey) {
        await screen.findByText(t(resultKey));
      }
    },
  };
}

function replyWithProgress({ onUploadProgress }) {
  onUploadProgress({ progress: 0.6 });
  return neverReply();
}

const uploadingScenario = {
  draft: {
    ...completeDraft,
    items: completeDraft.items.slice(0, 1),
    photos: createDraftPhotos(1, 2),
  },
  configureServer: server => server.onPost(PHOTOS_URL).reply(replyWithProgress),
};

const repeatScenario = {
  draft: {},
  params: { repeatOrderId: completedOrder.id },
  data: { orders: [completedOrder] },
};

export const Empty = createStory({ draft: {}, data: { addresses: [] } });

export const Complete = createStory();

export const Loading = createStory({
  draft: {},
  isCached: false,
  configureServer: server => {
    server.onGet('/categories').reply(neverReply);
    server.onGet('/addresses').reply(neverReply);
  },
});

export const LoadFailed = createStory({
  draft: {},
  isCached: false,
  configureServer: server => {
    server.onGet('/categories').reply(...refuse(503, 'service_unavailable'));
    server.onGet('/addresses').reply(...refuse(503, 'service_unavailable'));
  },
});

export const LongContent = createStory({
  draft: {
    ...completeDraft,
    items: [
      { categoryId: 'copper-brass', weightText: '328.77' },
      { categoryId: 'appliances', weightText: '' },
    ],
    photos: createDraftPhotos(5),
    notes: 'Take the service lift behind block C. '.repeat(11),
  },
  data: {
    categories: categories.map(category =>
      category.id === 'copper-brass'
        ? { ...category, name: 'Copper, brass and insulated household wiring' }
        : category,
    ),
    addresses: [
      {
        ...homeAddress,
        label: "Grandmother's flat near the old railway crossing",
        line1:
          'Flat 1204, Tower C, Sri Venkateshwara Residency, 17th Main Road',
      },
      shopAddress,
    ],
  },
});

export const Uploading = createStory(uploadingScenario);

export const UploadsFailed = createStory({
  draft: { ...uploadingScenario.draft, photos: createDraftPhotos(1, 3) },
  services: { photoFiles: { hasPhoto: name => name !== 'stored-3.jpg' } },
  configureFirstReplies: server => {
    server.onPost(PHOTOS_URL).replyOnce(...refuse(409, 'upload_limit_reached'));
    server.onPost(PHOTOS_URL).replyOnce(...refuse(422, 'photo_invalid'));
  },
});

export const OutdatedDraft = createStory({
  now: '2027-01-12T09:30:00+05:30',
  draft: {
    ...completeDraft,
    addressId: shopAddress.id,
    items: [
      { categoryId: 'paper', weightText: '25000' },
      { categoryId: 'glass', weightText: '' },
    ],
  },
  data: { areas: areas.filter(({ id }) => id !== shopAddress.areaId) },
});

export const MissingValues = createSubmitStory(
  { draft: {}, data: { addresses: [] } },
  'booking.items.required',
);

export const Offline = createSubmitStory(
  { ...uploadingScenario, isConnected: false },
  'errors.offline',
);

export const WaitingForUploads = createSubmitStory(
  uploadingScenario,
  'booking.waitingForPhotos',
);

export const Submitting = createSubmitStory({
  configureServer: server => server.onPost('/orders').reply(neverReply),
});

export const Unconfirmed = createSubmitStory(
  { configureServer: server => server.onPost('/orders').timeout() },
  'booking.unconfirmed',
);

export const SlotFilled = createSubmitStory(
  {
    data: { slots: slotsWithDraftSlotFull },
    configureServer: server =>
      server.onPost('/orders').reply(...refuse(409, 'slot_full')),
  },
  'errors.slot_full',
);

export const AlreadySubmitted = createSubmitStory(
  {
    configureServer: server =>
      server.onPost('/orders').reply(...refuse(409, 'draft_already_submitted')),
  },
  'booking.earlierSubmission.title',
);

export const DiscardPrompt: Story = {
  ...createStory(),
  play: createButtonPlay('booking.discard.action'),
};

export const BookAgain = createStory(repeatScenario);

export const BookAgainOverDraft = createStory({
  ...repeatScenario,
  draft: completeDraft,
});
