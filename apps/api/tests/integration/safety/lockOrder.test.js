import sql from 'sql-template-tag';
import { describe, expect, it } from 'vitest';
import { inTransaction } from '../../../lib/transaction.js';
import { lockEvent } from '../../../services/events/viewerEvents.js';
import eraseAccount from '../../../services/safety/account.erase.service.js';
import suspendAccount from '../../../services/safety/account.suspend.service.js';
import { lockSellerListings } from '../../../services/shop/locks.js';
import createEventHelpers from '../../support/events.js';
import { waitForLockWaiters } from '../../support/races.js';
import { createMarket, createSale } from '../../support/shop.js';
import useTestApi from '../../support/testApi.js';

const api = useTestApi();
const { createEvent } = createEventHelpers(api);

describe.each([['deletion', eraseAccount], ['suspension', suspendAccount]])('%s', (_name, closeAccount) => {
  it('should lock events before listings, so that the two cannot deadlock', async () => {
    const { seller, listing } = await createMarket(api);
    const event = await createEvent({ host: seller });

    let closing;
    const unlockedListings = await inTransaction(api.ctx, async (tx) => {
      await lockEvent(tx, event.id);
      closing = closeAccount(api.ctx, seller.id, 'Repeated reports.');
      await waitForLockWaiters(api, 1);
      return tx.db.rows(sql`SELECT id FROM listings WHERE id = ${listing.id} FOR UPDATE SKIP LOCKED`);
    });
    await closing;

    expect(unlockedListings).toEqual([{ id: listing.id }]);
  });
});

describe("locking a seller's listings", () => {
  it.each([['paid', true], ['delivered', false]])('should, for one sold out to a %s order, lock it: %s', async (status, isLocked) => {
    const { seller, listing } = await createSale(api, status, { quantity: 1 });

    const unlockedListing = await inTransaction(api.ctx, async (tx) => {
      await lockSellerListings(tx, seller.id);
      return api.db.row(sql`SELECT id FROM listings WHERE id = ${listing.id} FOR UPDATE SKIP LOCKED`);
    });

    expect(unlockedListing === null).toBe(isLocked);
  });
});
