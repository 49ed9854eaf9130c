import { useEffect } from 'react';
import { useNavigation } from '@react-navigation/native';

import { useAppDispatch, useAppSelector } from '@app/redux';

import { deletionDueDateShown, selectDeletionDueAt } from '../slice';

/** Opens "Request received" after a deletion request. Its route exists only once the seller is signed out. */
export function useDeletionReceipt(): void {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const deletionDueAt = useAppSelector(selectDeletionDueAt);
  useEffect(() => {
    if (deletionDueAt) {
      navigation.navigate('DeletionReceived', { deletionDueAt });
      dispatch(deletionDueDateShown());
    }
  }, [deletionDueAt, dispatch, navigation]);
}
