import { useEffect, useRef, useState } from 'react';

import {
  type Coordinates,
  type LocationFailure,
  type LocationResult,
  useServices,
} from '@app/services';

interface DeviceLocation {
  /** Resolves to undefined if the request fails, is cancelled, or outlives the component. */
  requestPosition: () => Promise<Coordinates | undefined>;
  cancelRequest: () => void;
  isLocating: boolean;
  failure: LocationFailure | undefined;
}

export function useDeviceLocation(): DeviceLocation {
  const { location } = useServices();
  const [isLocating, setIsLocating] = useState(false);
  const [failure, setFailure] = useState<LocationFailure>();
  const currentRequestRef = useRef<Promise<LocationResult>>(null);

  useEffect(
    () => () => {
      currentRequestRef.current = null;
    },
    [],
  );

  async function requestPosition(): Promise<Coordinates | undefined> {
    setIsLocating(true);
    setFailure(undefined);
    const request = location.getCurrentPosition();
    currentRequestRef.current = request;
    const result = await request;
    if (currentRequestRef.current !== request) {
      return undefined;
    }
    setIsLocating(false);
    if (result.status !== 'found') {
      setFailure(result.status);
      return undefined;
    }
    return result.coordinates;
  }

  function cancelRequest(): void {
    currentRequestRef.current = null;
    setIsLocating(false);
  }

  return { requestPosition, cancelRequest, isLocating, failure };
}
