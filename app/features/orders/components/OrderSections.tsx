import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { Order } from '@app/api';
import { ListSection } from '@app/components/ListSection';
import { spacing } from '@app/theme';

import { isOpenStatus } from '../orderRules';
import { AddressSection } from './AddressSection';
import { CollectorSection } from './CollectorSection';
import { HelpSection } from './HelpSection';
import { OrderSummaryCard } from './OrderSummaryCard';
import { ReceiptSection } from './ReceiptSection';
import { ScrapSection } from './ScrapSection';
import { Timeline } from './Timeline';

export function OrderSections({ order }: { order: Order }): ReactElement {
  const { t } = useTranslation();
  const { collector, status } = order;

  return (
    <>
      <OrderSummaryCard order={order} />
      <ReceiptSection order={order} />
      {collector && status !== 'cancelled' && (
        <CollectorSection
          collector={collector}
          isCompleted={status === 'completed'}
        />
      )}
      {/* An open order has its timeline in the summary card. */}
      {!isOpenStatus(status) && (
        <ListSection header={t('orders.detail.timeline')}>
          <View style={styles.timeline}>
            <Timeline order={order} />
          </View>
        </ListSection>
      )}
      <ScrapSection order={order} />
      <AddressSection order={order} />
      <HelpSection order={order} />
    </>
  );
}

const styles = StyleSheet.create({ timeline: { padding: spacing.lg } });
