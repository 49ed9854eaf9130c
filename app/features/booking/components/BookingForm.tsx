import { type ReactElement, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { RequestError } from '@app/api';
import { Dialog } from '@app/components/Dialog';
import { ScreenLayout } from '@app/components/ScreenLayout';
import { SlotPickerSheet } from '@app/features/slots';
import type { RouteParams } from '@app/navigation/routes';
import { useAppDispatch, useAppSelector } from '@app/redux';
import { spacing } from '@app/theme';

import { useSectionScroll } from '../hooks/useSectionScroll';
import { useSubmitBooking } from '../hooks/useSubmitBooking';
import { draftCleared, slotChanged } from '../slice';
import type { SubmitResult } from '../submitBooking';
import { AddressSection } from './AddressSection';
import { BookingBanners } from './BookingBanners';
import { BookingFooter } from './BookingFooter';
import { DiscardButton } from './DiscardButton';
import { EarlierSubmissionDialog } from './EarlierSubmissionDialog';
import { ItemsSection } from './ItemsSection';
import { NotesSection } from './NotesSection';
import { PhotosSection } from './PhotosSection';
import { SlotSection } from './SlotSection';

interface Props {
  onOpenOrder: (params: RouteParams['OrderDetail']) => void;
}

export function BookingForm({ onOpenOrder }: Props): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const slotStart = useAppSelector(state => state.booking.slot?.slotStart);
  const [isValidated, setIsValidated] = useState(false);
  const [openModal, setOpenModal] = useState<'slotPicker' | 'discard'>();
  const [slotRefusal, setSlotRefusal] = useState<{
    slotStart: string;
    error: RequestError;
  }>();
  const { scrollRef, formRef, registerSection, scrollToSection } =
    useSectionScroll();
  const { isSubmitting, lastResult, submit, cancel, clearLastResult } =
    useSubmitBooking(handleResult);

  function handleResult(result: SubmitResult): void {
    if (result.status === 'booked') {
      onOpenOrder({ orderId: result.orderId, isNewBooking: true });
    } else if (result.status === 'invalid') {
      setIsValidated(true);
      scrollToSection(result.section);
    } else if (result.status === 'slotRefused') {
      setIsValidated(true);
      scrollToSection('slot');
      setSlotRefusal(result);
      setOpenModal('slotPicker');
    }
  }

  function openSlotPicker(): void {
    Keyboard.dismiss();
    setSlotRefusal(undefined);
    setOpenModal('slotPicker');
  }

  function closeModal(): void {
    setOpenModal(undefined);
  }

  function discardDraft(): void {
    closeModal();
    setIsValidated(false);
    clearLastResult();
    dispatch(draftCleared());
    scrollToSection('items');
  }

  return (
    <ScreenLayout
      scrollRef={scrollRef}
      header={{
        title: t('common.bookPickup'),
        variant: 'compact',
        action: isSubmitting ? undefined : (
          <DiscardButton onPress={() => setOpenModal('discard')} />
        ),
      }}
      footer={
        <BookingFooter
          isSubmitting={isSubmitting}
          lastResult={lastResult}
          onSubmit={submit}
          onCancel={cancel}
        />
      }
    >
      <View ref={formRef} style={[styles.form, isSubmitting && styles.locked]}>
        <BookingBanners />
        <View ref={registerSection('items')}>
          <ItemsSection isValidated={isValidated} />
        </View>
        <View ref={registerSection('photos')}>
          <PhotosSection isValidated={isValidated} />
        </View>
        <View ref={registerSection('address')}>
          <AddressSection isValidated={isValidated} />
        </View>
        <View ref={registerSection('slot')}>
          <SlotSection
            isValidated={isValidated}
            onOpenPicker={openSlotPicker}
          />
        </View>
        <View ref={registerSection('notes')}>
          <NotesSection />
        </View>
      </View>
      <SlotPickerSheet
        isVisible={openModal === 'slotPicker'}
        selectedSlotStart={slotStart ?? slotRefusal?.slotStart}
        error={slotRefusal?.error}
        onChoose={slot => {
          dispatch(slotChanged(slot));
          closeModal();
        }}
        onDismiss={closeModal}
      />
      <Dialog
        isVisible={openModal === 'discard'}
        title={t('booking.discard.title')}
        message={t('booking.discard.message')}
        confirm={{
          label: t('common.discard.confirm'),
          isDestructive: true,
          onPress: discardDraft,
        }}
        dismissLabel={t('common.discard.cancel')}
        onDismiss={closeModal}
      />
      <EarlierSubmissionDialog
        isOtherModalOpen={openModal !== undefined}
        onOpenOrder={orderId => onOpenOrder({ orderId })}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
  locked: { pointerEvents: 'none' },
});
