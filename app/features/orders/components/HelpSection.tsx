import type { ReactElement } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Order } from '@app/api';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useExternalLinks } from '@app/hooks/useExternalLinks';
import { tileColors } from '@app/theme';

export function HelpSection({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { callSupport } = useExternalLinks();

  return (
    <ListSection header={t('orders.help.title')} hasIconTiles>
      {order.status === 'completed' && (
        <ListRow
          title={t('orders.problem.title')}
          subtitle={t(
            order.isProblemReported
              ? 'orders.help.reported'
              : 'orders.help.reportHint',
          )}
          leading={<IconTile icon="flag-outline" color={tileColors.red} />}
          hasChevron
          onPress={() =>
            navigation.navigate('ProblemReport', { orderId: order.id })
          }
        />
      )}
      <ListRow
        title={t('orders.help.call')}
        subtitle={t('orders.help.callHint', { reference: order.reference })}
        leading={<IconTile icon="phone-outline" color={tileColors.green} />}
        hasChevron
        onPress={callSupport}
      />
    </ListSection>
  );
}
