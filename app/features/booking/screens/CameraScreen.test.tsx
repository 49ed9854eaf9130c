import { useImperativeHandle } from 'react';
import { AppState, View } from 'react-native';
import { act, screen } from '@testing-library/react-native';

import { pressButton } from '@app/testing/pressButton';

import { createDraftPhotos } from '../testing/fixtures';
import { getDraft, renderBooking } from '../testing/helpers';

async function openCamera(camera = {}, { system, ...scenario } = {}) {
  const app = await renderBooking({
    services: { camera, system },
    ...scenario,
  });
  await pressButton(app, 'Camera');
  return app;
}

function createPromptingCamera(status) {
  return {
    hasPermission: jest.fn(() => false),
    requestPermission: jest.fn(async () => status),
  };
}

/** Exposes the viewfinder's props on a host view. */
function createViewfinder(capturePhoto = async () => 'file:///capture.jpg') {
  return function Viewfinder({ ref, ...props }) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    return <View testID="viewfinder" {...props} />;
  };
}

function setAppState(state) {
  AppState.currentState = state;
  act(() => {
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === 'change') {
        listener(state);
      }
    }
  });
}

beforeEach(() => {
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockClear();
  AppState.addEventListener.mockReturnValue({ remove() {} });
});

test('several photos can be taken before Done returns to the form', async () => {
  const app = await openCamera();

  await pressButton(app, 'Take photo');
  await pressButton(app, 'Take photo');
  await pressButton(app, 'Done');

  expect(screen.getAllByLabelText(/^Photo \d, uploaded/)).toHaveLength(2);
});

test('the fifth photo returns to the form', async () => {
  const app = await openCamera({}, { draft: { photos: createDraftPhotos(4) } });

  await pressButton(app, 'Take photo');

  expect(screen.getByRole('button', { name: 'Submit' })).toBeVisible();
});

test('a failed capture is reported, and adds no photo', async () => {
  const Viewfinder = createViewfinder(() =>
    Promise.reject(new Error('The capture failed.')),
  );
  const app = await openCamera({ Viewfinder });

  await pressButton(app, 'Take photo');

  expect(screen.getByText(/^We couldn't save that photo/)).toBeVisible();
  expect(getDraft(app).photos).toEqual([]);
});

test('the viewfinder is inactive in the background', async () => {
  await openCamera({ Viewfinder: createViewfinder() });
  expect(screen.getByTestId('viewfinder')).toHaveProp('isActive', true);

  setAppState('background');

  expect(screen.getByTestId('viewfinder')).toHaveProp('isActive', false);
});

test('a camera error offers another try', async () => {
  const app = await openCamera({ Viewfinder: createViewfinder() });
  act(() => screen.getByTestId('viewfinder').props.onError());

  await pressButton(app, 'Try again');

  expect(screen.getByTestId('viewfinder')).toBeVisible();
});

describe('permission', () => {
  test('is requested when the camera opens', async () => {
    const camera = createPromptingCamera('granted');

    await openCamera(camera);

    expect(camera.requestPermission).toHaveBeenCalledTimes(1);
    expect(screen.getByTestId('viewfinder')).toBeVisible();
  });

  test('can be requested again after a denial', async () => {
    const camera = createPromptingCamera('denied');
    const app = await openCamera(camera);
    camera.requestPermission.mockResolvedValue('granted');

    await pressButton(app, 'Allow camera');

    expect(screen.getByTestId('viewfinder')).toBeVisible();
  });

  test('leads to the settings after a permanent denial', async () => {
    const openAppSettings = jest.fn();
    const app = await openCamera(createPromptingCamera('blocked'), {
      system: { openAppSettings },
    });

    await pressButton(app, 'Open settings');

    expect(openAppSettings).toHaveBeenCalled();
  });

  test('is noticed on return from the settings', async () => {
    const camera = createPromptingCamera('blocked');
    await openCamera(camera);
    camera.hasPermission.mockReturnValue(true);

    setAppState('active');

    expect(screen.getByTestId('viewfinder')).toBeVisible();
  });

  test('is not needed for the gallery', async () => {
    const app = await openCamera(createPromptingCamera('blocked'));

    await pressButton(app, 'Pick from gallery');

    expect(screen.getByLabelText('Photo 1, uploaded')).toBeVisible();
  });
});
