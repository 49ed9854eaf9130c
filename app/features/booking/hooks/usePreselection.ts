import { useEffect } from 'react';

import type { RouteParams } from '@app/navigation/routes';
import { useAppDispatch } from '@app/redux';

import { addressSelected, categoryAdded } from '../slice';

/** Applies the route's `categoryId` and `addressId` to the draft. */
export function usePreselection(params: RouteParams['BookPickup']): void {
  const dispatch = useAppDispatch();
  const { addressId, categoryId } = params ?? {};

  useEffect(() => {
    if (categoryId) {
      dispatch(categoryAdded(categoryId));
    }
  }, [categoryId, dispatch]);

  useEffect(() => {
    if (addressId) {
      dispatch(addressSelected(addressId));
    }
  }, [addressId, dispatch]);
}
