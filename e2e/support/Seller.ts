import { createReadStream } from 'node:fs';
import type { APIRequestContext } from '@playwright/test';

import type { Address, Area, Category, Order, OrderPage } from '@app/api';

import { requestJson, type RequestOptions } from './requests';
import type { Session } from './Server';
import { getSlotTime, type SlotTime } from './slots';

const PHOTO_PATH = `${__dirname}/newspapers.jpg`;

interface OrderOptions {
  /** Defaults to 11:00 tomorrow. */
  slot?: SlotTime;
  notes?: string;
}

function findByName<Item extends { name: string }>(
  items: Item[],
  name: string,
): Item {
  const item = items.find(candidate => candidate.name === name);
  if (!item) {
    throw new Error(`The seed has no item with name=${name}.`);
  }
  return item;
}

/** A seller's requests to the real API, for arranging and checking state without the screens. */
export class Seller {
  constructor(
    private readonly request: APIRequestContext,
    /** 10 digits. */
    readonly phone: string,
    readonly session: Session,
  ) {}

  get<Body>(path: string): Promise<Body> {
    return this.send(path);
  }

  post<Body>(path: string, data: object = {}): Promise<Body> {
    return this.send(path, { method: 'POST', data });
  }

  async selectArea(areaName: string): Promise<void> {
    const area = findByName(await this.get<Area[]>('/areas'), areaName);
    this.session.user = await this.send('/me', {
      method: 'PATCH',
      data: { areaId: area.id },
    });
  }

  createAddress(): Promise<Address> {
    return this.post('/addresses', {
      label: 'Home',
      line1: '42, 5th Cross',
      pincode: '560038',
      areaId: this.session.user.areaId,
    });
  }

  /** Books 20 kg of paper with one photo, at a new address. */
  async createOrder({
    slot = getSlotTime(1, 11),
    notes,
  }: OrderOptions = {}): Promise<Order> {
    const categories = await this.get<Category[]>('/categories');
    const draft = await this.post<{ id: string }>('/orders/drafts');
    return this.post('/orders', {
      draftId: draft.id,
      photoIds: [await this.uploadPhoto(draft.id)],
      items: [
        { categoryId: findByName(categories, 'Paper').id, estWeightKg: 20 },
      ],
      addressId: (await this.createAddress()).id,
      slotStart: slot.slotStart,
      notes,
    });
  }

  getOrder(orderId: string): Promise<Order> {
    return this.get(`/orders/${orderId}`);
  }

  async listOrders(): Promise<OrderPage['results']> {
    return (await this.get<OrderPage>('/orders')).results;
  }

  private async uploadPhoto(draftId: string): Promise<string> {
    const photo = await this.send<{ id: string }>(`/orders/${draftId}/photos`, {
      method: 'POST',
      multipart: { photo: createReadStream(PHOTO_PATH) },
    });
    return photo.id;
  }

  private send<Body>(path: string, options?: RequestOptions): Promise<Body> {
    return requestJson(this.request, path, {
      ...options,
      headers: { Authorization: `Bearer ${this.session.token}` },
    });
  }
}
