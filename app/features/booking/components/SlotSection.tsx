import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { SectionTitle } from '@app/components/SectionTitle';
import { Text } from '@app/components/Text';
import { useServerTime } from '@app/hooks/useServerTime';
import { useDateFormats } from '@app/i18n';
import { useAppSelector } from '@app/redux';
import { tileColors } from '@app/theme';

import type { SectionProps } from './sectionProps';

interface Props extends SectionProps {
  onOpenPicker: () => void;
}

export function SlotSection({
  isValidated,
  onOpenPicker,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { formatDay, formatTimeRange, formatWithTemplate } = useDateFormats();
  const slot = useAppSelector(state => state.booking.slot);
  const slotProposal = useAppSelector(state => state.booking.slotProposal);
  const repeatedOrder = useAppSelector(state => state.booking.repeatedOrder);
  const hasSlotStarted = useServerTime(
    nowMs => slot !== null && Date.parse(slot.slotStart) <= nowMs,
  );

  function getErrorMessage(): string | undefined {
    if (hasSlotStarted) {
      return t('booking.slot.passed');
    }
    return isValidated && !slot ? t('booking.slot.required') : undefined;
  }

  const proposalHint =
    slotProposal && repeatedOrder
      ? t(`booking.slot.${slotProposal}`, {
          weekday: formatWithTemplate(repeatedOrder.slotStart, 'dddd'),
          time: formatTimeRange(repeatedOrder.slotStart, repeatedOrder.slotEnd),
        })
      : undefined;
  const tile = <IconTile icon="calendar-clock" color={tileColors.green} />;

  return (
    <>
      <SectionTitle title={t('booking.slot.title')} />
      <ListSection error={getErrorMessage()} footer={proposalHint}>
        {slot ? (
          <ListRow
            leading={tile}
            title={formatDay(slot.slotStart)}
            subtitle={formatTimeRange(slot.slotStart, slot.slotEnd)}
            trailing={
              <Text variant="bodyStrong" color="primary">
                {t('booking.slot.change')}
              </Text>
            }
            onPress={onOpenPicker}
            testID="booking-slot"
          />
        ) : (
          <ListRow
            leading={tile}
            title={t('booking.slot.pick')}
            subtitle={t('booking.slot.pickHint')}
            hasChevron
            onPress={onOpenPicker}
            testID="booking-slot"
          />
        )}
      </ListSection>
    </>
  );
}
