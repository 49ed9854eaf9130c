import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { type PermissionStatus, useServices } from '@app/services';

interface CameraPermission {
  status: PermissionStatus | 'prompting';
  requestPermission: () => void;
}

/** Prompts on mount, and notices a permission that was granted in the system's settings. */
export function useCameraPermission(): CameraPermission {
  const { camera } = useServices();
  const [status, setStatus] = useState<CameraPermission['status']>(() =>
    camera.hasPermission() ? 'granted' : 'prompting',
  );

  useEffect(() => {
    if (status === 'prompting') {
      camera.requestPermission().then(setStatus, () => setStatus('blocked'));
    }
  }, [camera, status]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => {
      if (camera.hasPermission()) {
        setStatus('granted');
      }
    });
    return () => subscription.remove();
  }, [camera]);

  const requestPermission = useCallback(() => setStatus('prompting'), []);
  return { status, requestPermission };
}
