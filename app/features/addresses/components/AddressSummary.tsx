import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Address } from '@app/api';
import { Badge } from '@app/components/Badge';
import { IconTile } from '@app/components/IconTile';
import { Text } from '@app/components/Text';
import { spacing, tileColors } from '@app/theme';

import { useAddressFormats } from '../hooks/useAddressFormats';
import { getLabelIcon } from '../labels';

export function AddressSummary({
  address,
}: {
  address: Address;
}): ReactElement {
  const { t } = useTranslation();
  const { formatLabel, formatLine } = useAddressFormats();
  return (
    <View accessible style={styles.row}>
      <IconTile
        icon={getLabelIcon(address.label)}
        color={tileColors.amber}
        size="largeTile"
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong">{formatLabel(address.label)}</Text>
        <Text variant="callout" color="secondaryText">
          {formatLine(address)}
        </Text>
        {address.landmark ? (
          <Text variant="callout" color="secondaryText">
            {address.landmark}
          </Text>
        ) : null}
        {address.lat !== null && (
          <View style={styles.badge}>
            <Badge
              tone="success"
              icon="map-marker-check"
              label={t('addresses.pinned')}
            />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  texts: { flex: 1 },
  badge: { alignSelf: 'flex-start', paddingTop: spacing.sm },
});
