import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@app/components/Banner';
import { useDateFormats } from '@app/i18n';
import { selectIsOffline, useAppSelector } from '@app/redux';

import { selectPhotoCount } from '../selectors';

export function BookingBanners(): ReactElement {
  const { t } = useTranslation();
  const { formatSlot } = useDateFormats();
  const navigation = useNavigation();
  const isOffline = useAppSelector(selectIsOffline);
  const reference = useAppSelector(
    state => state.booking.repeatedOrder?.reference,
  );
  const proposedSlot = useAppSelector(({ booking }) =>
    booking.slotProposal === 'proposed' ? booking.slot : null,
  );
  const hasPhoto = useAppSelector(state => selectPhotoCount(state) > 0);
  const photoAction = {
    label: t('booking.repeat.takePhoto'),
    onPress: () => navigation.navigate('Camera'),
  };
  return (
    <>
      {isOffline && (
        <Banner
          tone="warning"
          icon="cloud-off-outline"
          message={t('booking.offline')}
        />
      )}
      {reference ? (
        <Banner
          tone="info"
          icon="repeat"
          action={hasPhoto ? undefined : photoAction}
          message={
            proposedSlot
              ? t('booking.repeat.copiedWithSlot', {
                  reference,
                  slot: formatSlot(proposedSlot),
                })
              : t('booking.repeat.copied', { reference })
          }
        />
      ) : null}
    </>
  );
}
