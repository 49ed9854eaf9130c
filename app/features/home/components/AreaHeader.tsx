import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useListAreasQuery } from '@app/api';
import { Banner } from '@app/components/Banner';
import { IconButton } from '@app/components/Button';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { useLocalizedName } from '@app/i18n';
import { selectUser, useAppSelector } from '@app/redux';
import { createStylesHook, radii, sizes, spacing } from '@app/theme';

export function AreaHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getName = useLocalizedName();
  const styles = useStyles();
  const areaId = useAppSelector(state => selectUser(state)?.areaId);
  const { data: activeAreas } = useListAreasQuery();

  const area = activeAreas?.find(({ id }) => id === areaId);
  const isRetired = activeAreas !== undefined && !area;
  const placeholder = t(isRetired ? 'home.area.choose' : 'home.area.unknown');
  const name = area ? getName(area) : placeholder;
  const openAreaSelect = () => navigation.navigate('AreaSelect');

  return (
    <>
      <View style={styles.header}>
        <Touchable
          aria-label={t('home.area.button', { name })}
          onPress={openAreaSelect}
          style={styles.area}
        >
          <Text variant="caption" color="secondaryText">
            {t('home.area.label')}
          </Text>
          <View style={styles.nameRow}>
            <Text variant="headline" style={styles.name}>
              {name}
            </Text>
            <Icon name="chevron-down" color="primary" size={sizes.largeIcon} />
          </View>
        </Touchable>
        <IconButton
          icon="account"
          color="primary"
          label={t('home.profile')}
          onPress={() => navigation.navigate('Profile')}
          style={styles.profile}
        />
      </View>
      {isRetired && (
        <Banner
          tone="warning"
          icon="map-marker-off-outline"
          message={t('home.area.retired')}
          action={{ label: t('home.area.seeOthers'), onPress: openAreaSelect }}
        />
      )}
    </>
  );
}

const useStyles = createStylesHook(colors => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingBottom: spacing.xs,
  },
  area: {
    flexShrink: 1,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  name: { flexShrink: 1 },
  profile: { backgroundColor: colors.successContainer },
}));
