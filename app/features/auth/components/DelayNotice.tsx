import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { createStylesHook, radii, sizes, spacing } from '@app/theme';

import { formatCountdown } from '../countdown';

interface Props {
  reason: 'lock' | 'rateLimit';
  seconds: number;
}

/** Not a `Banner`, which would announce every tick of the countdown. */
export function DelayNotice({ reason, seconds }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const title = t(`auth.delay.${reason}.title`);
  useAnnouncement(title);
  return (
    <View style={styles.notice}>
      <Icon
        name={reason === 'lock' ? 'lock-clock' : 'timer-sand'}
        color="warning"
        size={sizes.largeIcon}
      />
      <View style={styles.texts}>
        <Text variant="bodyStrong" color="warning">
          {title}
        </Text>
        <Text variant="callout" color="warning">
          {t(`auth.delay.${reason}.message`)}
        </Text>
        <Text
          role="timer"
          variant="sectionTitle"
          color="warning"
          style={styles.countdown}
        >
          {t('auth.delay.retryIn', { time: formatCountdown(seconds) })}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.medium,
    backgroundColor: colors.warningContainer,
  },
  texts: { flex: 1, gap: spacing.xs },
  countdown: { fontVariant: ['tabular-nums'] },
}));
