import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Button, TextButton } from '@app/components/Button';
import { ErrorText } from '@app/components/ErrorText';
import { Text } from '@app/components/Text';
import { useAnnouncement } from '@app/hooks/useAnnouncement';
import { useErrorMessage } from '@app/i18n';
import { selectIsConnected, useAppSelector } from '@app/redux';
import { spacing } from '@app/theme';

import { selectIsUploading } from '../selectors';
import type { SubmitResult } from '../submitBooking';
import { Estimate } from './Estimate';

const MIN_COLUMN_WIDTH = 112;

function SubmitError({
  result,
}: {
  result: SubmitResult;
}): ReactElement | null {
  const { t } = useTranslation();
  const getErrorMessage = useErrorMessage();
  const isConnected = useAppSelector(selectIsConnected);
  switch (result.status) {
    case 'offline':
      return isConnected ? null : <ErrorText message={t('errors.offline')} />;
    case 'unconfirmed':
      return <ErrorText message={t('booking.unconfirmed')} />;
    case 'failed':
      return <ErrorText message={getErrorMessage(result.error)} />;
    default:
      return null;
  }
}

function UploadWait({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  useAnnouncement(t('booking.waitingForPhotos'));
  return (
    <View style={styles.wait}>
      <Text variant="callout" color="secondaryText" style={styles.waitText}>
        {t('booking.waitingForPhotos')}
      </Text>
      <TextButton label={t('booking.stopWaiting')} onPress={onCancel} />
    </View>
  );
}

interface Props {
  isSubmitting: boolean;
  lastResult: SubmitResult | undefined;
  onSubmit: () => void;
  onCancel: () => void;
}

export function BookingFooter({
  isSubmitting,
  lastResult,
  onSubmit,
  onCancel,
}: Props): ReactElement {
  const { t } = useTranslation();
  const isWaiting = useAppSelector(
    state => isSubmitting && selectIsUploading(state),
  );
  return (
    <>
      {lastResult && <SubmitError result={lastResult} />}
      {isWaiting && <UploadWait onCancel={onCancel} />}
      <View style={styles.row}>
        <View style={styles.estimate}>
          <Estimate />
        </View>
        <Button
          label={t('booking.submit')}
          isBusy={isSubmitting}
          onPress={onSubmit}
          style={styles.button}
          testID="booking-submit"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  wait: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  waitText: { flex: 1 },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
  },
  estimate: { flexGrow: 3, flexBasis: MIN_COLUMN_WIDTH },
  button: { flexGrow: 1, minWidth: MIN_COLUMN_WIDTH },
});
