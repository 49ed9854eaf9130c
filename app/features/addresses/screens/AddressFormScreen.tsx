import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { type Address, useListAddressesQuery } from '@app/api';
import { EmptyState, ErrorState } from '@app/components/EmptyState';
import { IconIllustration } from '@app/components/Illustration';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { SkeletonList } from '@app/components/Skeleton';
import type { ScreenProps } from '@app/navigation/routes';

import { AddressForm } from '../components/AddressForm';

export function AddressFormScreen({
  navigation,
  route,
}: ScreenProps<'AddressForm'>): ReactElement {
  const { addressId, isForBooking } = route.params ?? {};
  const { t } = useTranslation();
  const { data: addresses, error, isError, refetch } = useListAddressesQuery();
  const address = addresses?.find(({ id }) => id === addressId);
  const header = {
    title: addressId
      ? t('addresses.form.editTitle')
      : t('addresses.form.newTitle'),
    variant: 'modal',
  } as const;

  const closeForm = useCallback(
    ({ id }: Address) => {
      if (isForBooking) {
        navigation.popTo('BookPickup', { addressId: id }, { merge: true });
      } else {
        navigation.goBack();
      }
    },
    [isForBooking, navigation],
  );

  if (!addressId || address) {
    return (
      <AddressForm header={header} address={address} onSaved={closeForm} />
    );
  }
  if (!addresses) {
    return (
      <ScreenLayout header={header}>
        {isError ? (
          <ErrorState error={error} onRetry={refetch} />
        ) : (
          <SkeletonList rowCount={4} />
        )}
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout header={header}>
      <EmptyState
        illustration={
          <IconIllustration icon="map-marker-off-outline" tone="warning" />
        }
        title={t('addresses.form.deletedTitle')}
        message={t('addresses.form.deletedMessage')}
        action={{
          label: t('common.back'),
          onPress: () => navigation.goBack(),
        }}
      />
    </ScreenLayout>
  );
}
