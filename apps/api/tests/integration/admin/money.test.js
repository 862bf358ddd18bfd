import sql from 'sql-template-tag';
import {
  beforeAll, describe, expect, it,
} from 'vitest';
import { createSignedInAdmin } from '../../support/adminConsole.js';
import { createSale, getOrder, ORDER_REQUESTS } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
let admin;
beforeAll(async () => { admin = await createSignedInAdmin(api); });

const getBalance = async (golfer) => (await golfer.get('/earnings')).body.balance;

/** Returns the new batch's console path. */
const createBatch = async () => {
  await admin.submitForm('/payouts');
  return /\/payouts\/[\w-]+/.exec(await admin.getPage('/payouts'))[0];
};

const getDisputePath = async (order) => {
  const { id } = await api.db.row(sql`SELECT id FROM disputes WHERE order_id = ${order.id}`);
  return `/disputes/${id}`;
};

describe('disputes', () => {
  it.each([['refund', 'refunded'], ['deliver', 'delivered']])('should apply the decision %s', async (action, expectedStatus) => {
    const { buyer, order } = await createSale(api, 'disputed');

    await admin.submitForm(`${await getDisputePath(order)}/${action}`, { note: 'See the tracking.' });

    expect((await getOrder(buyer, order)).status).toBe(expectedStatus);
  });

  it("should not apply a decision on a withdrawn dispute to the order's next one", async () => {
    const { seller, buyer, order } = await createSale(api, 'paid');
    await ORDER_REQUESTS.dispute(buyer, order).expect(200);
    const firstDisputePath = await getDisputePath(order);
    await ORDER_REQUESTS.withdrawDispute(buyer, order).expect(200);
    await ORDER_REQUESTS.ship(seller, order).expect(200);
    await ORDER_REQUESTS.dispute(buyer, order).expect(200);

    await admin.submitForm(`${firstDisputePath}/refund`, { note: 'Never shipped.' });

    expect((await getOrder(buyer, order)).status).toBe('disputed');
  });
});

describe('refunds owed', () => {
  it('should list a refund until the gateway accepts it', async () => {
    await api.gateway.behave({ refund: 'fail' });
    const { buyer } = await createSale(api, 'refunded');
    await api.advance();
    expect(await admin.getPage('/refunds')).toContain(buyer.id);

    await api.gateway.behave({ refund: 'succeed' });
    await api.advance();

    expect(await admin.getPage('/refunds')).not.toContain(buyer.id);
  });
});

describe('payouts', () => {
  it('should mark only the earnings in the batch as paid', async () => {
    const batchedSale = await createSale(api, 'delivered');
    const heldSale = await createSale(api, 'shipped');
    const batchPath = await createBatch();
    const laterSale = await createSale(api, 'delivered');

    await admin.submitForm(`${batchPath}/mark-paid`);

    expect(await getBalance(batchedSale.seller)).toMatchObject({ paidOutMinor: 10450 });
    expect(await getBalance(heldSale.seller)).toMatchObject({ heldMinor: 10450 });
    expect(await getBalance(laterSale.seller)).toMatchObject({ availableMinor: 10450 });
  });

  it('should keep earnings available until their batch is marked paid', async () => {
    const { seller } = await createSale(api, 'delivered');

    await createBatch();

    expect(await getBalance(seller)).toMatchObject({ availableMinor: 10450, paidOutMinor: 0 });
  });

  it("should show a batch's total", async () => {
    await createSale(api, 'delivered');
    await createSale(api, 'delivered', { priceMinor: 20000 });

    await createBatch();

    expect(await admin.getPage('/payouts')).toContain('$301.00');
  });

  it('should create one batch from two simultaneous requests', async () => {
    await createSale(api, 'delivered');

    const responses = await Promise.all([admin.submitForm('/payouts'), admin.submitForm('/payouts')]);

    expect(responses.map(({ status }) => status).sort()).toEqual([303, 409]);
  });

  it('should export the payout account that was set when the batch was created', async () => {
    const { seller } = await createSale(api, 'delivered');
    await seller.put('/profile/payout-account', { payoutAccountId: 'acct_first' }).expect(200);
    const batchPath = await createBatch();

    await seller.put('/profile/payout-account', { payoutAccountId: 'acct_second' }).expect(200);

    expect(await admin.getPage(`${batchPath}/csv`)).toContain(`${seller.email},acct_first,104.50,USD,1`);
  });

  it('should escape a formula in a payee name', async () => {
    const { seller } = await createSale(api, 'delivered');
    await api.db.run(sql`UPDATE users SET shop_name = '=SUM(A1)' WHERE id = ${seller.id}`);

    expect(await admin.getPage(`${await createBatch()}/csv`)).toContain('"\'=SUM(A1)"');
  });
});
