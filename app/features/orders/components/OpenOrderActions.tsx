import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Order } from '@app/api';
import { Button, ButtonRow, TextButton } from '@app/components/Button';
import { Icon } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useExternalLinks } from '@app/hooks/useExternalLinks';
import { useServerTime } from '@app/hooks/useServerTime';
import { spacing } from '@app/theme';

import { isPastDeadline } from '../orderRules';
import { CancelDialog } from './CancelDialog';
import { RescheduleSheet } from './RescheduleSheet';

export function OpenOrderActions({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const [action, setAction] = useState<'cancel' | 'reschedule'>();
  const canCancel = useServerTime(nowMs => !isPastDeadline(order, nowMs));
  const canReschedule = canCancel && order.reschedulesRemaining > 0;
  const closeAction = () => setAction(undefined);

  return (
    <>
      {!canReschedule && (
        <Restriction
          message={t(
            canCancel
              ? 'errors.reschedule_limit_reached'
              : 'errors.change_deadline_passed',
          )}
        />
      )}
      <ButtonRow>
        <Button
          label={t('orders.cancel.action')}
          variant="destructive"
          isDisabled={!canCancel}
          onPress={() => setAction('cancel')}
        />
        <Button
          label={t('orders.reschedule.action')}
          isDisabled={!canReschedule}
          onPress={() => setAction('reschedule')}
        />
      </ButtonRow>
      <CancelDialog
        order={order}
        isVisible={action === 'cancel' && canCancel}
        onClose={closeAction}
      />
      <RescheduleSheet
        order={order}
        isVisible={action === 'reschedule'}
        isAllowed={canReschedule}
        onClose={closeAction}
      />
    </>
  );
}

function Restriction({ message }: { message: string }): ReactElement {
  const { t } = useTranslation();
  const { callSupport } = useExternalLinks();
  useAnnouncement(message);

  return (
    <View style={styles.restriction}>
      <Icon name="clock-alert-outline" />
      <Text variant="callout" color="secondaryText" style={styles.message}>
        {message}
      </Text>
      <TextButton
        label={t('common.callUs')}
        onPress={callSupport}
        style={styles.call}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  restriction: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  message: { flex: 1 },
  call: { maxWidth: '45%' },
});
