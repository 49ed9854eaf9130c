import { expect, test } from './support';

test.describe('fixtures', () => {
  test('serve an order photo through the proxy', async ({
    baseURL,
    request,
    seller,
  }) => {
    const order = await seller.createOrder();

    const photoUrl = order.photos[0]!.url;
    expect(new URL(photoUrl).origin).toBe(baseURL);
    expect((await request.get(photoUrl)).headers()['content-type']).toBe(
      'image/jpeg',
    );
  });

  test('confirm and complete an order', async ({ seller, server }) => {
    const order = await seller.createOrder();

    await server.confirmOrder(order, { quotedInr: 250 });
    await server.completeOrder(order, [
      { itemName: 'Newspaper', quantity: 10.5, rateInr: 14 },
    ]);

    expect(await seller.getOrder(order.id)).toMatchObject({
      status: 'completed',
      quotedInr: 250,
      finalInr: 147,
    });
  });

  test('cancel an order as the operator', async ({ seller, server }) => {
    const order = await seller.createOrder();

    await server.cancelOrder(order, 'Nobody was home');

    expect(await seller.getOrder(order.id)).toMatchObject({
      status: 'cancelled',
      cancelReason: 'Nobody was home',
    });
  });

  test('move an order past its change deadline', async ({ seller, server }) => {
    const order = await seller.createOrder();

    await server.moveOrderStart(order, 90);

    await expect(seller.post(`/orders/${order.id}/cancel`)).rejects.toThrow(
      'change_deadline_passed',
    );
  });

  test('fill a slot', async ({ fillableSlot, seller, server }) => {
    await server.fillSlot(fillableSlot);

    await expect(seller.createOrder({ slot: fillableSlot })).rejects.toThrow(
      'slot_full',
    );
  });

  test('expire a token', async ({ seller, server }) => {
    await server.expireTokens(seller.phone);

    await expect(seller.get('/me')).rejects.toThrow('not_authenticated');
  });

  test('change a rate', async ({ seller, server }) => {
    await server.changeRate('CRT television', 173);

    expect(await seller.get('/rates')).toContainEqual(
      expect.objectContaining({ name: 'CRT television', rateInr: 173 }),
    );
  });

  test('read a deletion request', async ({ seller, server }) => {
    expect(await server.getDeletionRequestedAt(seller.phone)).toBeNull();

    await seller.post('/me/deletion');

    expect(await server.getDeletionRequestedAt(seller.phone)).not.toBeNull();
  });
});
