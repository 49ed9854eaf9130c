import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { useExternalLinks } from '@app/hooks/useExternalLinks';
import { tileColors } from '@app/theme';

export function CallSupportRow(): ReactElement {
  const { t } = useTranslation();
  const { callSupport } = useExternalLinks();
  return (
    <ListRow
      title={t('common.callUs')}
      leading={<IconTile icon="phone-outline" color={tileColors.teal} />}
      hasChevron
      onPress={callSupport}
    />
  );
}
