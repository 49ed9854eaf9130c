import { act, fireEvent, screen } from '@testing-library/react-native';
import { measureRenders } from 'reassure';

import { neverReply } from '@app/testing/createMockServer';
import { startStore } from '@app/testing/startStore';
import { TestApp } from '@app/testing/TestApp';

import {
  completeDraft,
  createBookingScenario,
  createDraftPhotos,
} from '../testing/fixtures';
import { uploadProgressed } from '../uploadsSlice';

/** Measures the mount of the screen, followed by `scenario`. */
async function measureBooking(scenario) {
  const runtime = await startStore(
    createBookingScenario({
      routes: [{ name: 'BookPickup' }],
      isCached: true,
      draft: { ...completeDraft, photos: createDraftPhotos(4, 1) },
      // A response would add renders that depend on its timing.
      configureServer: server => {
        server.reset();
        server.onAny().reply(neverReply);
      },
    }),
  );
  await measureRenders(<TestApp runtime={runtime} />, {
    runs: 5,
    scenario: async () => scenario(runtime.store.dispatch),
  });
}

function typeText(input, text) {
  for (let length = 1; length <= text.length; length += 1) {
    fireEvent.changeText(input, text.slice(0, length));
  }
}

test('Book pickup: mount', () => measureBooking(() => {}));

test('Book pickup: typing a weight of 5 characters', () =>
  measureBooking(() =>
    typeText(screen.getByLabelText('Paper, weight in kg'), '125.5'),
  ));

test('Book pickup: typing a note of 12 characters', () =>
  measureBooking(() =>
    typeText(screen.getByPlaceholderText(/^Floor/), 'Second floor'),
  ));

test('Book pickup: 10 upload progress events', () =>
  measureBooking(dispatch => {
    for (let step = 1; step <= 10; step += 1) {
      act(() => {
        dispatch(
          uploadProgressed({ fileName: 'stored-4.jpg', progress: step / 10 }),
        );
      });
    }
  }));
