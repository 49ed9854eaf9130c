import { type ReactElement, useCallback, useState } from 'react';

import type { ScreenProps } from '@app/navigation/routes';
import { useServices } from '@app/services';

import { CameraCapture } from '../components/CameraCapture';
import { CameraNotice } from '../components/CameraNotice';
import { useCameraPermission } from '../hooks/useCameraPermission';

export function CameraScreen({
  navigation,
}: ScreenProps<'Camera'>): ReactElement {
  const { system } = useServices();
  const { status, requestPermission } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  const handleError = useCallback(() => setHasFailed(true), []);
  const closeScreen = useCallback(() => {
    // Done and the automatic close can coincide, and must not also pop the form.
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, [navigation]);

  if (status === 'blocked') {
    return (
      <CameraNotice
        reason="blocked"
        onRecover={() => system.openAppSettings()}
        onClose={closeScreen}
      />
    );
  }
  if (status !== 'granted') {
    return (
      <CameraNotice
        reason="permission"
        onRecover={requestPermission}
        onClose={closeScreen}
      />
    );
  }
  if (hasFailed) {
    return (
      <CameraNotice
        reason="unavailable"
        onRecover={() => setHasFailed(false)}
        onClose={closeScreen}
      />
    );
  }
  return <CameraCapture onClose={closeScreen} onError={handleError} />;
}
