import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Card } from '@app/components/Card';
import { IconTile } from '@app/components/IconTile';
import { Text } from '@app/components/Text';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { spacing, tileColors } from '@app/theme';

import { MAX_AREA_DISTANCE_KM } from '../distance';

export function NotServedCard(): ReactElement {
  const { t } = useTranslation();
  const title = t('areas.notServed.title');
  useAnnouncement(title);
  return (
    <Card style={styles.card}>
      <IconTile
        icon="map-marker-distance"
        color={tileColors.amber}
        size="largeTile"
      />
      <View style={styles.texts}>
        <Text role="heading" aria-level={2} variant="sectionTitle">
          {title}
        </Text>
        <Text variant="callout" color="secondaryText">
          {t('areas.notServed.message', { distance: MAX_AREA_DISTANCE_KM })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xxs },
});
