import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Card } from '@app/components/Card';
import { IconTile } from '@app/components/IconTile';
import { Text } from '@app/components/Text';
import { useDateFormats } from '@app/i18n';
import { spacing, tileColors } from '@app/theme';

const DATE_TEMPLATE = 'D MMMM YYYY';

export function DeletionDueCard({ dueAt }: { dueAt: string }): ReactElement {
  const { t } = useTranslation();
  const { formatWithTemplate } = useDateFormats();
  return (
    <Card accessible style={styles.card}>
      <IconTile
        icon="calendar-clock-outline"
        color={tileColors.slate}
        size="largeTile"
      />
      <View style={styles.texts}>
        <Text variant="callout" color="secondaryText">
          {t('profile.deletion.dueLabel')}
        </Text>
        <Text variant="sectionTitle">
          {formatWithTemplate(dueAt, DATE_TEMPLATE)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
});
