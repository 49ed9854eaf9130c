import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { confirmedOrder } from '@app/testing/fixtures';
import { advanceTime, renderApp } from '@app/testing/renderApp';

import {
  createDetailScenario,
  createViewerScenario,
} from '../testing/scenarios';

async function renderViewer(photoIndex = 0) {
  const app = await renderApp(createViewerScenario(confirmedOrder, photoIndex));
  fireEvent(screen.getByTestId('photo-viewport'), 'layout', {
    nativeEvent: { layout: { width: 400, height: 800 } },
  });
  await advanceTime();
  return app;
}

async function fireGesture(testId, finalEvent) {
  await act(async () =>
    fireGestureHandler(getByGestureTestId(testId), [
      { state: State.BEGAN },
      { state: State.ACTIVE, scale: 1, translationX: 0 },
      { state: State.ACTIVE, ...finalEvent },
      { state: State.END, ...finalEvent },
    ]),
  );
  await advanceTime();
}

function expectScale(scale) {
  expect(screen.getByRole('img')).toHaveAnimatedStyle({
    transform: [{ translateX: 0 }, { translateY: 0 }, { scale }],
  });
}

test('a photo of the order opens at full size', async () => {
  const { user } = await renderApp(createDetailScenario(confirmedOrder));

  await user.press(screen.getByRole('button', { name: 'Photo 2 of 2' }));

  expect(await screen.findByTestId('full-photo')).toHaveProp('source', {
    uri: confirmedOrder.photos[1].url,
  });
});

test('a thumbnail selects its photo', async () => {
  const { user } = await renderViewer();

  await user.press(screen.getByRole('tab', { name: 'Photo 2 of 2' }));

  expect(screen.getByRole('img')).toHaveAccessibleName('Photo 2 of 2');
});

test('a swipe to the left shows the next photo', async () => {
  await renderViewer();

  await fireGesture('photo-pan', { translationX: -100 });

  expect(screen.getByRole('img')).toHaveAccessibleName('Photo 2 of 2');
});

test('a swipe past the last photo keeps it', async () => {
  await renderViewer(1);

  await fireGesture('photo-pan', { translationX: -100 });

  expect(screen.getByRole('img')).toHaveAccessibleName('Photo 2 of 2');
});

test('a swipe on a zoomed photo does not change the photo', async () => {
  await renderViewer();
  await fireGesture('photo-pinch', { scale: 2, focalX: 200, focalY: 400 });

  await fireGesture('photo-pan', { translationX: -100 });

  expect(screen.getByRole('img')).toHaveAccessibleName('Photo 1 of 2');
});

test.each([
  [10, 4],
  [0.2, 1],
])(
  'a pinch by %d is limited to a scale of %d',
  async (scale, expectedScale) => {
    await renderViewer();

    await fireGesture('photo-pinch', { scale, focalX: 200, focalY: 400 });

    expectScale(expectedScale);
  },
);

test('the zoom button zooms in', async () => {
  const { user } = await renderViewer();

  await user.press(screen.getByRole('button', { name: 'Zoom in or out' }));
  await advanceTime(1_000);

  expectScale(2.5);
});

test('a photo that fails to load can be retried', async () => {
  const { user } = await renderViewer();
  fireEvent(screen.getByTestId('full-photo'), 'error');

  await user.press(
    screen.getByRole('button', { name: /couldn't load the full photo/ }),
  );

  expect(screen.getByTestId('full-photo')).toBeOnTheScreen();
});
