import type { APIRequestContext } from '@playwright/test';

import type { Order, User } from '@app/api';

import { formatE164 } from './phones';
import { requestJson } from './requests';
import type { SlotTime } from './slots';

export interface Session {
  token: string;
  user: User;
}

interface Confirmation {
  quotedInr?: number;
  collectorName?: string;
  collectorPhone?: string;
}

interface ReceiptLineInput {
  itemName: string;
  quantity: number;
  rateInr: number;
}

/** Arranges state that no seller can. Each method is an action of server/dev/e2e/actions.py. */
export class Server {
  constructor(private readonly request: APIRequestContext) {}

  /** Signs `phone` in without using up a PIN or starting the resend delay. */
  createSession(phone: string): Promise<Session> {
    return this.runAction('create_session', { phone: formatE164(phone) });
  }

  /** The app learns of it from the 401 on its next request. */
  expireTokens(phone: string): Promise<void> {
    return this.runAction('expire_tokens', { phone: formatE164(phone) });
  }

  getDeletionRequestedAt(phone: string): Promise<string | null> {
    return this.runAction('get_deletion_requested_at', {
      phone: formatE164(phone),
    });
  }

  confirmOrder(
    order: Order,
    {
      quotedInr = 250,
      collectorName = 'Ravi Kumar',
      collectorPhone = '+919000000001',
    }: Confirmation = {},
  ): Promise<void> {
    return this.runAction('confirm_order', {
      order_id: order.id,
      quoted_inr: quotedInr,
      collector_name: collectorName,
      collector_phone: collectorPhone,
    });
  }

  /** Completes a confirmed order, paid in cash. */
  completeOrder(
    order: Order,
    lines: ReceiptLineInput[] = [
      { itemName: 'Newspaper', quantity: 20, rateInr: 14 },
    ],
  ): Promise<void> {
    return this.runAction('complete_order', {
      order_id: order.id,
      lines: lines.map(line => [line.itemName, line.quantity, line.rateInr]),
    });
  }

  cancelOrder(order: Order, reason: string): Promise<void> {
    return this.runAction('cancel_order', { order_id: order.id, reason });
  }

  /** Makes the order's slot start `minuteCount` minutes from now, keeping its status. Sends no live update. */
  moveOrderStart(order: Order, minuteCount: number): Promise<void> {
    return this.runAction('move_order_start', {
      order_id: order.id,
      minute_count: minuteCount,
    });
  }

  /** Pass the `fillableSlot` fixture, so that no other test loses its slot. */
  fillSlot({ slotStart }: SlotTime): Promise<void> {
    return this.runAction('fill_slot', { slot_start: slotStart });
  }

  reopenSlot({ slotStart }: SlotTime): Promise<void> {
    return this.runAction('reopen_slot', { slot_start: slotStart });
  }

  /** Rates are shared by all tests, so change an item that no other test reads. */
  changeRate(itemName: string, rateInr: number): Promise<void> {
    return this.runAction('change_rate', {
      item_name: itemName,
      rate_inr: rateInr,
    });
  }

  private runAction<Result>(name: string, data: object): Promise<Result> {
    return requestJson(this.request, `/dev/e2e/${name}`, {
      method: 'POST',
      data,
    });
  }
}
