import { ADDRESS, createListing } from '../../../apps/api/tests/support/shop.js';
import { clickButton } from './locators.js';

/** Creates a pro shop with one listing, and a buyer who has a saved address unless `isNewBuyer`. */
export const createMarket = async (api, { isNewBuyer = false, ...listingOverrides } = {}) => {
  const seller = await api.createGolfer({ payout: true, isShop: true, shopName: 'Saguaro Pro Shop' });
  const buyer = await api.createGolfer();
  const photos = [await api.uploadPhoto(seller)];
  if (!isNewBuyer) await buyer.post('/addresses', ADDRESS).expect(201);
  return { seller, buyer, listing: await createListing(seller, { photos, ...listingOverrides }) };
};

export const payTotal = async (page, total = '$112.50') => {
  await clickButton(page, `Pay ${total}`);
  await clickButton(page, `Confirm and pay ${total}`);
};

export const listIntentStatuses = async (api) => (
  (await api.getGatewayIntents()).map(({ status }) => status).sort()
);
