import { useEffect } from 'react';

import { useUpdateMeMutation } from '@app/api';
import { startSynchronization } from '@app/api/synchronize';
import { useLanguage } from '@app/i18n';
import {
  selectIsConnected,
  selectIsOffline,
  selectToken,
  selectUser,
  useAppDispatch,
  useAppSelector,
} from '@app/redux';
import { connectivityChanged } from '@app/redux/connectionSlice';
import { useServices } from '@app/services';

import { useIsForeground } from './useIsForeground';

/** Keeps the store in step with the network and the server. Called once, at the root. */
export function useSynchronization(): void {
  const { network } = useServices();
  const dispatch = useAppDispatch();
  const token = useAppSelector(selectToken);
  const isConnected = useAppSelector(selectIsConnected);
  const isOffline = useAppSelector(selectIsOffline);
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

  // The server writes SMS in the saved language.
  const language = useLanguage();
  const savedLanguage = useAppSelector(state => selectUser(state)?.language);
  const [updateMe] = useUpdateMeMutation();
  useEffect(() => {
    if (savedLanguage && savedLanguage !== language && !isOffline) {
      updateMe({ language });
    }
  }, [language, savedLanguage, isOffline, updateMe]);
}
