import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Collector } from '@app/api';
import { IconButton } from '@app/components/Button';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useExternalLinks } from '@app/hooks/useExternalLinks';
import { createStylesHook, tileColors } from '@app/theme';
import { formatPhone } from '@app/utils/numberFormats';

interface Props {
  collector: Collector;
  isCompleted: boolean;
}

export function CollectorSection({
  collector: { name, phone },
  isCompleted,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { callPhone } = useExternalLinks();
  const styles = useStyles();

  return (
    <ListSection
      header={t(
        isCompleted ? 'orders.collector.completed' : 'orders.collector.open',
      )}
    >
      <ListRow
        title={name}
        subtitle={phone ? formatPhone(phone) : undefined}
        leading={<IconTile icon="account-hard-hat" color={tileColors.teal} />}
        trailing={
          phone ? (
            <IconButton
              icon="phone"
              color="success"
              label={t('orders.collector.call', { name })}
              onPress={() => callPhone(phone)}
              style={styles.call}
            />
          ) : null
        }
      />
    </ListSection>
  );
}

const useStyles = createStylesHook(colors => ({
  call: { backgroundColor: colors.successContainer },
}));
