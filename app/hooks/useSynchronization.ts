import { useEffect } from 'react';

import { startSynchronization } from '@app/api/synchronize';
import {
  selectIsConnected,
  selectToken,
  useAppDispatch,
  useAppSelector,
} from '@app/redux';
import { connectivityChanged } from '@app/redux/connectionSlice';
import { useServices } from '@app/services';

import { useIsForeground } from './useIsForeground';

/** Synchronizes the store with the network state and the server. Called once, at the root. */
export function useSynchronization(): void {
  const { network } = useServices();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const isConnected = useAppSelector(selectIsConnected);
  const isForeground = useIsForeground();

  useEffect(
    () => network.subscribe(value => dispatch(connectivityChanged(value))),
    [dispatch, network],
  );

  useEffect(() => {
    if (token && isConnected && isForeground) {
      return dispatch(startSynchronization(token));
    }
  }, [dispatch, token, isConnected, isForeground]);
}
