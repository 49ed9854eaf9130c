import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@app/components/Button';
import { useAppSelector } from '@app/redux';

import { selectHasDraft } from '../selectors';

export function DiscardButton({
  onPress,
}: {
  onPress: () => void;
}): ReactElement | null {
  const { t } = useTranslation();
  const hasDraft = useAppSelector(selectHasDraft);
  return hasDraft ? (
    <IconButton
      icon="delete-outline"
      label={t('booking.discard.action')}
      onPress={onPress}
    />
  ) : null;
}
