import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Address } from '@app/api';
import { TextButton } from '@app/components/Button';
import { ListSection } from '@app/components/ListSection';

import { useAddressFormats } from '../hooks/useAddressFormats';
import { AddressSummary } from './AddressSummary';

interface Props {
  address: Address;
  onEdit: () => void;
  onDelete: () => void;
}

export function AddressCard({
  address,
  onEdit,
  onDelete,
}: Props): ReactElement {
  const { t } = useTranslation();
  const label = useAddressFormats().formatLabel(address.label);
  return (
    <ListSection>
      <AddressSummary address={address} />
      <View style={styles.actions}>
        <TextButton
          icon="pencil-outline"
          label={t('addresses.edit')}
          aria-label={t('addresses.editNamed', { label })}
          onPress={onEdit}
          style={styles.action}
        />
        <TextButton
          icon="trash-can-outline"
          color="error"
          label={t('addresses.delete')}
          aria-label={t('addresses.deleteNamed', { label })}
          onPress={onDelete}
          style={styles.action}
        />
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row' },
  action: { flex: 1 },
});
