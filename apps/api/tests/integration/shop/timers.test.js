import { describe, expect, it } from 'vitest';
import { DAY, MINUTE } from '@teeward/rules/time';
import sweep from '../../../jobs/sweep.js';
import {
  confirmPayment, createSale, getListing, getMailSubjects, getOrder, ORDER_REQUESTS,
} from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();

/** Returns what `readValue` gives 1 ms before `delayMs` has passed, and when it has. */
const readAroundDeadline = async (delayMs, readValue) => {
  await api.advance(delayMs - 1);
  const valueBefore = await readValue();
  await api.advance(1);
  return [valueBefore, await readValue()];
};

const readStatusAround = (delayMs, { buyer, order }) => (
  readAroundDeadline(delayMs, async () => (await getOrder(buyer, order)).status)
);

const countMails = async (golfer, subject) => (
  (await getMailSubjects(api, golfer)).filter((candidate) => candidate === subject).length
);

describe('an unpaid order', () => {
  it('should hold its stock for ten minutes', async () => {
    const { seller, listing } = await createSale(api, 'pending_payment');
    const getAvailable = async () => (await getListing(seller, listing)).available;

    expect(await readAroundDeadline(10 * MINUTE, getAvailable)).toEqual([0, 1]);
  });

  it('should keep the rest of its hold after a declined payment', async () => {
    const { buyer, order } = await createSale(api, 'pending_payment');
    await api.advance(4 * MINUTE);
    await api.gateway.behave({ confirm: 'fail' });
    await confirmPayment(buyer, order).expect(402);

    expect((await getOrder(buyer, order)).holdExpiresAt).toBe(order.holdExpiresAt);
  });

  it('should be cancelled 30 minutes after it was placed', async () => {
    const sale = await createSale(api, 'pending_payment');

    expect(await readStatusAround(30 * MINUTE, sale)).toEqual(['pending_payment', 'cancelled']);
  });

  it('should be cancelled 30 minutes after its first declined payment', async () => {
    const sale = await createSale(api, 'pending_payment');
    await api.gateway.behave({ confirm: 'fail' });
    await api.advance(20 * MINUTE);
    await confirmPayment(sale.buyer, sale.order).expect(402);
    await api.advance(5 * MINUTE);
    await confirmPayment(sale.buyer, sale.order).expect(402);

    expect(await readStatusAround(25 * MINUTE, sale)).toEqual(['pending_payment', 'cancelled']);
  });

  it('should gain no time from a pending payment', async () => {
    const sale = await createSale(api, 'pending_payment');
    await api.gateway.behave({ confirm: 'pending' });
    await confirmPayment(sale.buyer, sale.order).expect(202);

    expect(await readStatusAround(30 * MINUTE, sale)).toEqual(['pending_payment', 'cancelled']);
  });

  it('should reject payment after its deadline, before the sweep has run', async () => {
    const { buyer, order } = await createSale(api, 'pending_payment');
    api.clock.advance(30 * MINUTE);

    expect((await confirmPayment(buyer, order)).body.code).toBe('wrong_state');
  });
});

describe('an unshipped order', () => {
  it('should remind the seller on day 3', async () => {
    const { seller } = await createSale(api, 'paid');

    expect(await readAroundDeadline(3 * DAY, () => countMails(seller, 'An order is waiting to ship'))).toEqual([0, 1]);
  });

  it('should remind once when two nodes sweep concurrently', async () => {
    const { seller } = await createSale(api, 'paid');
    api.clock.advance(3 * DAY);
    await Promise.all([sweep(api.ctx), sweep(api.ctx)]);

    expect(await countMails(seller, 'An order is waiting to ship')).toBe(1);
  });

  it('should let the buyer cancel from day 5', async () => {
    const { buyer, order } = await createSale(api, 'paid');
    const requestCancel = async () => (await ORDER_REQUESTS.cancel(buyer, order)).status;

    expect(await readAroundDeadline(5 * DAY, requestCancel)).toEqual([409, 200]);
  });

  it('should be refunded on day 14', async () => {
    expect(await readStatusAround(14 * DAY, await createSale(api, 'paid'))).toEqual(['paid', 'refunded']);
  });
});

describe('a shipped order', () => {
  it('should warn the buyer on day 12', async () => {
    const { buyer } = await createSale(api, 'shipped');

    expect(await readAroundDeadline(12 * DAY, () => countMails(buyer, 'Has your order arrived?'))).toEqual([0, 1]);
  });

  it('should be delivered on day 14', async () => {
    expect(await readStatusAround(14 * DAY, await createSale(api, 'shipped'))).toEqual(['shipped', 'delivered']);
  });

  it('should keep its deadline when the tracking is corrected', async () => {
    const sale = await createSale(api, 'shipped');
    await api.advance(4 * DAY);
    await sale.seller.post(`/orders/${sale.order.id}/ship`, { carrier: 'DHL', trackingNo: '123456' }).expect(200);

    expect(await readStatusAround(10 * DAY, sale)).toEqual(['shipped', 'delivered']);
  });
});

describe('a dispute', () => {
  const pauseFor30Days = async (status) => {
    const sale = await createSale(api, status);
    await api.advance(2 * DAY);
    await ORDER_REQUESTS.dispute(sale.buyer, sale.order).expect(200);
    await api.advance(30 * DAY);
    await ORDER_REQUESTS.withdrawDispute(sale.buyer, sale.order).expect(200);
    return sale;
  };

  it.each([['paid', 'refunded'], ['shipped', 'delivered']])("should pause a %s order's deadline", async (status, finalStatus) => {
    const sale = await pauseFor30Days(status);

    expect(await readStatusAround(12 * DAY, sale)).toEqual([status, finalStatus]);
  });

  it('should pause the reminder', async () => {
    const { buyer } = await pauseFor30Days('shipped');

    expect(await readAroundDeadline(10 * DAY, () => countMails(buyer, 'Has your order arrived?'))).toEqual([0, 1]);
  });
});
