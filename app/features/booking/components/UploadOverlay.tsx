import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Icon, type IconName } from '@app/components/Icon';
import { Text } from '@app/components/Text';
import { Touchable } from '@app/components/Touchable';
import { selectIsConnected, useAppDispatch, useAppSelector } from '@app/redux';
import { createStylesHook, radii, sizes, spacing } from '@app/theme';

import { retryUpload } from '../photoThunks';
import { isRetryable } from '../uploadFailures';

function Status({
  icon,
  label,
}: {
  icon: IconName;
  label: string;
}): ReactElement {
  return (
    <>
      <Icon name={icon} color="onBrand" size={sizes.largeIcon} />
      <Text variant="captionStrong" color="onBrand" align="center">
        {label}
      </Text>
    </>
  );
}

interface Props {
  fileName: string;
  photoNumber: number;
}

/** Covers a photo until it is uploaded. It is the only subscriber to that upload's progress. */
export function UploadOverlay({ fileName, photoNumber }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const isConnected = useAppSelector(selectIsConnected);
  const failure = useAppSelector(state => state.uploads.failures[fileName]);
  const percent = useAppSelector(({ uploads: { current } }) =>
    current?.fileName === fileName ? Math.round(current.progress * 100) : 0,
  );

  if (failure && isRetryable(failure)) {
    return (
      <Touchable
        aria-label={t('booking.photos.retryLabel', { photoNumber })}
        onPress={() => dispatch(retryUpload(fileName))}
        style={styles.overlay}
      >
        <Status icon="refresh" label={t('booking.photos.retry')} />
      </Touchable>
    );
  }
  if (failure || !isConnected) {
    return (
      <View accessible style={styles.overlay}>
        {failure ? (
          <Status icon="alert-circle" label={t('booking.photos.failed')} />
        ) : (
          <Status
            icon="cloud-off-outline"
            label={t('booking.photos.waiting')}
          />
        )}
      </View>
    );
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('booking.photos.uploading', { photoNumber })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.overlay}
    >
      <Text variant="calloutStrong" color="onBrand">
        {t('booking.photos.percent', { percent })}
      </Text>
      <View style={styles.track}>
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  overlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    paddingTop: spacing.sm,
    backgroundColor: colors.scrim,
  },
  track: {
    alignSelf: 'stretch',
    height: spacing.xs,
    margin: spacing.sm,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.full,
    backgroundColor: colors.scrim,
  },
  bar: { height: '100%', backgroundColor: colors.onBrand },
}));
