import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@app/components/ListSection';
import { TextField } from '@app/components/TextInput';

import { MAX_NOTE_LENGTH } from '../noteSchema';

interface Props {
  label: string;
  placeholder?: string;
  value: string;
  onChangeText: (value: string) => void;
  isTooLong: boolean;
}

/** It has no `maxLength`, which would silently cut pasted text. */
export function NoteField({ isTooLong, ...fieldProps }: Props): ReactElement {
  const { t } = useTranslation();
  const error = t('orders.noteTooLong', {
    limit: MAX_NOTE_LENGTH,
    length: fieldProps.value.trim().length,
  });
  return (
    <ListSection>
      <TextField
        multiline
        error={isTooLong ? error : undefined}
        {...fieldProps}
      />
    </ListSection>
  );
}
