import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Address } from '@app/api';
import { ErrorText } from '@app/components/ErrorText';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { AreaPickerSheet, useArea } from '@app/features/areas';
import { useLocalizedName } from '@app/i18n';
import { spacing } from '@app/theme';

import { useAddressField } from '../hooks/useAddressField';

interface Props {
  /** The address being edited. It still names an area that is no longer served. */
  address?: Address;
}

export function AreaField({ address }: Props): ReactElement {
  const { t } = useTranslation();
  const getName = useLocalizedName();
  const { value: areaId, error, onChange } = useAddressField('areaId');
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const listedArea = useArea(areaId);
  const area =
    address?.areaId === areaId
      ? { name: address.areaName, nameHi: address.areaNameHi }
      : listedArea;
  const label = t('addresses.form.area');
  const areaName = area ? getName(area) : t('addresses.form.chooseArea');

  function openPicker(): void {
    Keyboard.dismiss();
    setIsPickerVisible(true);
  }

  return (
    <View>
      <Touchable
        aria-label={`${label}: ${areaName}`}
        onPress={openPicker}
        style={styles.row}
      >
        <View style={styles.texts}>
          <Text variant="caption" color={error ? 'error' : 'secondaryText'}>
            {label}
          </Text>
          <Text color={area ? 'text' : 'secondaryText'}>{areaName}</Text>
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      {error ? <ErrorText message={error} style={styles.error} /> : null}
      <AreaPickerSheet
        isVisible={isPickerVisible}
        selectedAreaId={areaId}
        onSelect={({ id }) => {
          onChange(id);
          setIsPickerVisible(false);
        }}
        onDismiss={() => setIsPickerVisible(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  texts: { flex: 1, gap: spacing.xxs },
  error: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
