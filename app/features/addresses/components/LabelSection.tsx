import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Chip } from '@app/components/Chip';
import { ListSection } from '@app/components/ListSection';
import { spacing } from '@app/theme';

import { useAddressField } from '../hooks/useAddressField';
import { getLabelIcon, isPresetLabel, PRESET_LABELS } from '../labels';
import { AddressTextField } from './AddressTextField';

export function LabelSection(): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useAddressField('label');
  // Not derived from `value`, which passes through "Shop" while "Shop 2" is typed.
  const [isCustom, setIsCustom] = useState(!isPresetLabel(value));

  function selectPreset(label: string): void {
    setIsCustom(false);
    onChange(label);
  }

  function selectCustom(): void {
    if (!isCustom) {
      setIsCustom(true);
      onChange('');
    }
  }

  return (
    <ListSection header={t('addresses.form.labelHeader')}>
      <View
        role="radiogroup"
        aria-label={t('addresses.form.labelHeader')}
        style={styles.chips}
      >
        {PRESET_LABELS.map(label => (
          <Chip
            key={label}
            role="radio"
            icon={getLabelIcon(label)}
            label={t(`addresses.labels.${label}`)}
            isSelected={!isCustom && value === label}
            onPress={() => selectPreset(label)}
          />
        ))}
        <Chip
          role="radio"
          icon="pencil-outline"
          label={t('addresses.labels.other')}
          isSelected={isCustom}
          onPress={selectCustom}
        />
      </View>
      {isCustom && (
        <AddressTextField
          name="label"
          label={t('addresses.form.label')}
          placeholder={t('addresses.form.labelExample')}
          autoFocus={value === ''}
        />
      )}
    </ListSection>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    padding: spacing.md,
  },
});
