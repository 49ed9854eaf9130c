import { useEffect, useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

import type { CameraService, ViewfinderProps } from '@app/services/types';

import { SCENES } from './scenes';
import { getSwitch } from './switches';

/** Outlives the viewfinder, so that each photo shows a different scene. */
let captureCount = 0;

function getCurrentSceneUri(): string {
  return (SCENES[captureCount % SCENES.length] ?? SCENES[0]).uri;
}

function Viewfinder({ ref, isActive, onError, style }: ViewfinderProps) {
  const [sceneUri, setSceneUri] = useState(getCurrentSceneUri);
  const isCameraMissing = getSwitch('camera') === 'missing';

  useEffect(() => {
    if (isCameraMissing) {
      onError();
    }
  }, [isCameraMissing, onError]);

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      captureCount += 1;
      setSceneUri(getCurrentSceneUri());
      return sceneUri;
    },
  }));

  return (
    <View style={style}>
      {isActive && !isCameraMissing && (
        <img className="viewfinder" src={sceneUri} alt="" />
      )}
    </View>
  );
}

function getPermission() {
  const state = getSwitch('camera');
  return state === 'missing' ? 'granted' : state;
}

export const camera: CameraService = {
  hasPermission: () => getPermission() === 'granted',
  requestPermission: async () => getPermission(),
  Viewfinder,
};
