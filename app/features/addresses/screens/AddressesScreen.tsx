import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Address, useListAddressesQuery } from '@app/api';
import { Button } from '@app/components/Button';
import { EmptyState, ErrorState } from '@app/components/EmptyState';
import { IconIllustration } from '@app/components/Illustration';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { SkeletonList } from '@app/components/Skeleton';
import { useRefresh } from '@app/hooks/useRefresh';
import type { ScreenProps } from '@app/navigation/routes';
import { sizes } from '@app/theme';

import { AddressCard } from '../components/AddressCard';
import { DeleteAddressDialog } from '../components/DeleteAddressDialog';
import { OfflineBanner } from '../components/OfflineBanner';

export function AddressesScreen({
  navigation,
}: ScreenProps<'Addresses'>): ReactElement {
  const { t } = useTranslation();
  const { data: addresses, error, isError, refetch } = useListAddressesQuery();
  const refresh = useRefresh(refetch);
  const [addressToDelete, setAddressToDelete] = useState<Address>();

  function renderContent(): ReactElement | ReactElement[] {
    if (!addresses) {
      return isError ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <SkeletonList rowCount={3} leadingSize={sizes.largeTile} />
      );
    }
    if (addresses.length === 0) {
      return (
        <EmptyState
          illustration={<IconIllustration icon="home-map-marker" />}
          title={t('addresses.empty.title')}
          message={t('addresses.empty.message')}
        />
      );
    }
    return addresses.map(address => (
      <AddressCard
        key={address.id}
        address={address}
        onEdit={() =>
          navigation.navigate('AddressForm', { addressId: address.id })
        }
        onDelete={() => setAddressToDelete(address)}
      />
    ));
  }

  return (
    <ScreenLayout
      header={{ title: t('addresses.title'), variant: 'large' }}
      refresh={refresh}
      footer={
        addresses && (
          <Button
            icon="plus"
            label={t('addresses.add')}
            onPress={() => navigation.navigate('AddressForm')}
          />
        )
      }
    >
      {addresses && <OfflineBanner />}
      {renderContent()}
      {addressToDelete && (
        <DeleteAddressDialog
          address={addressToDelete}
          onClose={() => setAddressToDelete(undefined)}
        />
      )}
    </ScreenLayout>
  );
}
