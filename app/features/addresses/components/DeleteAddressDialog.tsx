import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  type Address,
  refreshAddresses,
  toRequestError,
  useDeleteAddressMutation,
} from '@app/api';
import { RequestErrorBanner } from '@app/components/Banner';
import { Dialog } from '@app/components/Dialog';
import { ListSection } from '@app/components/ListSection';
import { useToast } from '@app/components/Toast';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useAppDispatch } from '@app/redux';

import { AddressSummary } from './AddressSummary';

interface Props {
  address: Address;
  onClose: () => void;
}

export function DeleteAddressDialog({ address, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const [deleteAddress, { isLoading, error }] = useDeleteAddressMutation();
  const isInUse = toRequestError(error).code === 'address_in_use';
  useAnnouncement(isInUse ? t('errors.address_in_use') : undefined);

  async function confirmDeletion(): Promise<void> {
    const result = await deleteAddress(address.id);
    // Another device deleted it, or an earlier request did and its response was lost.
    const isAlreadyDeleted = toRequestError(result.error).code === 'not_found';
    if (isAlreadyDeleted) {
      dispatch(refreshAddresses());
    }
    if (!result.error || isAlreadyDeleted) {
      showToast(t('addresses.deletion.done'));
      onClose();
    }
  }

  function showOrders(): void {
    onClose();
    navigation.navigate('Orders');
  }

  // Both branches are the same element, so the native modal stays open between them.
  return isInUse ? (
    <Dialog
      isVisible
      title={t('addresses.deletion.inUseTitle')}
      message={t('errors.address_in_use')}
      confirm={{
        label: t('addresses.deletion.showOrders'),
        onPress: showOrders,
      }}
      dismissLabel={t('common.close')}
      onDismiss={onClose}
    />
  ) : (
    <Dialog
      isVisible
      title={t('addresses.deletion.title')}
      confirm={{
        label: t('addresses.delete'),
        isDestructive: true,
        isBusy: isLoading,
        onPress: confirmDeletion,
      }}
      dismissLabel={t('addresses.deletion.keep')}
      onDismiss={onClose}
    >
      <ListSection>
        <AddressSummary address={address} />
      </ListSection>
      {error ? <RequestErrorBanner error={error} /> : null}
    </Dialog>
  );
}
