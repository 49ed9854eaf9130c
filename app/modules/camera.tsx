import {
  type ReactElement,
  useImperativeHandle,
  useSyncExternalStore,
} from 'react';
import { AppState } from 'react-native';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import type { CameraService, ViewfinderProps } from '@app/services/types';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

function Viewfinder({
  ref,
  isActive,
  onError,
  style,
}: ViewfinderProps): ReactElement {
  const isInForeground = useSyncExternalStore(
    subscribeToAppState,
    () => AppState.currentState === 'active',
  );
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    // 1440×1920 covers the 1600 px upload size and decodes on low-memory devices.
    targetResolution: CommonResolutions.FHD_4_3,
  });

  useImperativeHandle(
    ref,
    () => ({
      async capturePhoto() {
        const { filePath } = await photoOutput.capturePhotoToFile({}, {});
        return `file://${filePath}`;
      },
    }),
    [photoOutput],
  );

  return (
    <Camera
      device="back"
      isActive={isActive && isInForeground}
      outputs={[photoOutput]}
      onError={onError}
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      style={style}
    />
  );
}

export const camera: CameraService = {
  hasPermission: () => VisionCamera.cameraPermissionStatus === 'authorized',

  async requestPermission() {
    if (await VisionCamera.requestCameraPermission()) {
      return 'granted';
    }
    // The status stays `not-determined` for as long as the system can prompt again.
    return VisionCamera.cameraPermissionStatus === 'not-determined'
      ? 'denied'
      : 'blocked';
  },

  Viewfinder,
};
