import { createRef } from 'react';
import { AppState } from 'react-native';
import { act, render } from '@testing-library/react-native';
import {
  Camera,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import { camera } from './camera';

jest.mock('react-native-vision-camera', () => {
  const photoOutput = {
    capturePhotoToFile: async () => ({ filePath: '/cache/VisionCamera_1.jpg' }),
  };
  return {
    Camera: jest.fn(() => null),
    CommonResolutions: { FHD_4_3: { width: 1440, height: 1920 } },
    usePhotoOutput: jest.fn(() => photoOutput),
    VisionCamera: {
      cameraPermissionStatus: 'not-determined',
      async requestCameraPermission() {
        return this.cameraPermissionStatus === 'authorized';
      },
    },
  };
});

function renderViewfinder(props = {}) {
  const ref = createRef();
  render(
    <camera.Viewfinder ref={ref} isActive onError={jest.fn()} {...props} />,
  );
  return ref;
}

function getCameraProps() {
  return Camera.mock.lastCall[0];
}

function setAppState(state) {
  AppState.currentState = state;
  const [, listener] = AppState.addEventListener.mock.lastCall;
  act(() => listener(state));
}

beforeEach(() => {
  AppState.currentState = 'active';
});

test.each([
  ['authorized', true],
  ['not-determined', false],
  ['denied', false],
])('hasPermission for the status %s is %s', (status, expected) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(camera.hasPermission()).toBe(expected);
});

test.each([
  ['authorized', 'granted'],
  ['not-determined', 'denied'],
  ['denied', 'blocked'],
  ['restricted', 'blocked'],
])(
  'a request that ends in the status %s resolves to %s',
  async (status, expected) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(await camera.requestPermission()).toBe(expected);
  },
);

test('captures JPEG, not the native container format', () => {
  renderViewfinder();

  expect(usePhotoOutput).toHaveBeenLastCalledWith(
    expect.objectContaining({ containerFormat: 'jpeg' }),
  );
});

test('converts the captured path to a file URI', async () => {
  const ref = renderViewfinder();

  expect(await ref.current.capturePhoto()).toBe(
    'file:///cache/VisionCamera_1.jpg',
  );
});

test('stops the session while isActive is false', () => {
  renderViewfinder({ isActive: false });

  expect(getCameraProps().isActive).toBe(false);
});

test('stops the session in the background', () => {
  renderViewfinder();

  setAppState('background');

  expect(getCameraProps().isActive).toBe(false);
});

test('restarts the session in the foreground', () => {
  renderViewfinder();
  setAppState('background');

  setAppState('active');

  expect(getCameraProps().isActive).toBe(true);
});

test('reports a session error', () => {
  const onError = jest.fn();
  renderViewfinder({ onError });

  getCameraProps().onError(new Error('No back camera'));

  expect(onError).toHaveBeenCalled();
});
