import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { User } from '@app/api';
import { Card } from '@app/components/Card';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { useDateFormats } from '@app/i18n';
import { createStylesHook, radii, spacing } from '@app/theme';
import { formatPhone } from '@app/utils/numberFormats';

const AVATAR_ICON_SIZE = 32;
const MONTH_TEMPLATE = 'MMMM YYYY';

export function AccountCard({ user }: { user: User }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatWithTemplate } = useDateFormats();
  return (
    <Card accessible style={styles.card}>
      <View style={styles.avatar}>
        <Icon name="account" color="success" size={AVATAR_ICON_SIZE} />
      </View>
      <View style={styles.texts}>
        <Text variant="sectionTitle">{formatPhone(user.phone)}</Text>
        <Text variant="callout" color="secondaryText">
          {t('profile.memberSince', {
            month: formatWithTemplate(user.createdAt, MONTH_TEMPLATE),
          })}
        </Text>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  avatar: {
    padding: spacing.md,
    borderRadius: radii.full,
    backgroundColor: colors.successContainer,
  },
  texts: { flex: 1 },
}));
