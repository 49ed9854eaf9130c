import { type ReactElement, useState } from 'react';

import type { ScreenProps } from '@app/navigation/routes';

import { BookingForm } from '../components/BookingForm';
import { RepeatOrderLoader } from '../components/RepeatOrderLoader';
import { usePreselection } from '../hooks/usePreselection';

export function BookPickupScreen({
  navigation,
  route,
}: ScreenProps<'BookPickup'>): ReactElement {
  const repeatOrderId = route.params?.repeatOrderId;
  const [handledOrderId, setHandledOrderId] = useState<string>();
  usePreselection(route.params);

  if (repeatOrderId && repeatOrderId !== handledOrderId) {
    return (
      <RepeatOrderLoader
        orderId={repeatOrderId}
        onDone={() => setHandledOrderId(repeatOrderId)}
      />
    );
  }
  return (
    <BookingForm
      onOpenOrder={params => navigation.replace('OrderDetail', params)}
    />
  );
}
