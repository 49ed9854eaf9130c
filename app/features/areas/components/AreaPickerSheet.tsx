import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Area } from '@app/api';
import { Sheet } from '@app/components/Sheet';

import { AreaList } from './AreaList';
import { AreasLoader } from './AreasLoader';

interface Props {
  isVisible: boolean;
  selectedAreaId: string;
  onSelect: (area: Area) => void;
  onDismiss: () => void;
}

export function AreaPickerSheet({
  isVisible,
  onDismiss,
  ...listProps
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible={isVisible}
      title={t('areas.pickerTitle')}
      onDismiss={onDismiss}
    >
      <AreasLoader>
        {areas => <AreaList areas={areas} {...listProps} />}
      </AreasLoader>
    </Sheet>
  );
}
