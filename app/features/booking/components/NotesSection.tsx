import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@app/components/ListSection';
import { SectionTitle } from '@app/components/SectionTitle';
import { TextInput } from '@app/components/TextInput';
import { useAppDispatch, useAppSelector } from '@app/redux';
import { spacing } from '@app/theme';

import { getNotesLength, MAX_NOTES_LENGTH } from '../draft';
import { notesChanged } from '../slice';
import { selectNotesError } from '../validation';

const MIN_INPUT_HEIGHT = 96;
const COUNTER_THRESHOLD = 400;

/** The input has no `maxLength`, which would silently cut a pasted text. */
export function NotesSection(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const notes = useAppSelector(state => state.booking.notes);
  const error = useAppSelector(selectNotesError);
  const lengths = { length: getNotesLength(notes), limit: MAX_NOTES_LENGTH };
  const errorMessage = error && t('booking.notes.tooLong', lengths);
  return (
    <>
      <SectionTitle title={t('booking.notes.title')} />
      <ListSection
        error={errorMessage}
        footer={
          lengths.length >= COUNTER_THRESHOLD
            ? t('booking.notes.counter', lengths)
            : undefined
        }
      >
        <TextInput
          aria-label={t('booking.notes.title')}
          accessibilityHint={errorMessage}
          placeholder={t('booking.notes.placeholder')}
          multiline
          scrollEnabled={false}
          value={notes}
          onChangeText={text => dispatch(notesChanged(text))}
          style={styles.input}
        />
      </ListSection>
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: MIN_INPUT_HEIGHT,
    padding: spacing.lg,
    paddingTop: spacing.lg,
    textAlignVertical: 'top',
  },
});
