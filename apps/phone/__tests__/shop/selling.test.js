import { screen, waitFor } from '@testing-library/react-native';
import { createPage } from '../../../../dev/stand-ins/endpoints';
import { pressLabel, pressText, typeText } from '../support/interactions';
import { buildOwnListing, buildPhotoUrl } from '../support/listingFixtures';
import createTestApp from '../support/testApp';

const EDITOR_PATH = 'sell?id=listing-1';
const UPDATE_ROUTE = 'PATCH /listings/listing-1';

const renderAsSeller = async (path, overrides) => {
  const app = createTestApp({ user: { payoutAccountId: 'acct_12345678' } });
  const listing = buildOwnListing(overrides);
  app.endpoints.setResponse('GET /listings/mine', createPage('listings', [listing]));
  app.endpoints.setResponse('GET /listings/listing-1', { listing });
  app.endpoints.setResponse(UPDATE_ROUTE, { listing });
  await app.render(path);
  return app;
};

const waitForUpdateBody = (app) => waitFor(() => app.endpoints.getRequests(UPDATE_ROUTE)[0].body);

describe('ListingEditor', () => {
  it('should name every field that publishing needs', async () => {
    await renderAsSeller('sell');

    await pressLabel('Publish');

    expect(await screen.findByText('Check the photos, title, category, condition, price and shipping.')).toBeOnTheScreen();
  });

  it('should show what the seller receives after the fee', async () => {
    await renderAsSeller('sell');

    await typeText('Price', '100');
    await typeText('Shipping', '12,50');

    expect(await screen.findByText('$104.50')).toBeOnTheScreen();
  });

  it("should start with the seller's country as the destination", async () => {
    await renderAsSeller('sell');

    expect(await screen.findByLabelText('Ships to: United States')).toBeOnTheScreen();
  });

  it('should add a destination found by search', async () => {
    const app = await renderAsSeller(EDITOR_PATH);
    await pressLabel('Ships to: United States');
    await typeText('Search countries', ' MÉX');
    await pressLabel('Mexico');
    await pressLabel('Done');

    await pressLabel('Save changes');

    expect((await waitForUpdateBody(app)).shipsTo).toEqual(['US', 'MX']);
  });

  it('should ignore an invalid loft once the category has no loft', async () => {
    const app = await renderAsSeller(EDITOR_PATH);
    await typeText('Loft in degrees (optional)', '900');
    await pressLabel('Apparel');

    await pressLabel('Save changes');

    expect(await waitForUpdateBody(app)).not.toHaveProperty('loft');
  });

  it('should open with current values when the cached listing is stale', async () => {
    const app = await renderAsSeller('my-listings', { status: 'draft' });
    await pressText('Tour driver');
    await pressLabel('Save draft');
    await screen.findByText('Draft saved in My listings');
    app.endpoints.setResponse('GET /listings/listing-1', { listing: buildOwnListing({ priceMinor: 7500 }) });
    const oneMinuteLater = Date.now() + 60_000;
    const dateSpy = jest.spyOn(Date, 'now').mockReturnValue(oneMinuteLater);

    await pressText('Tour driver');
    dateSpy.mockRestore();

    expect(await screen.findByLabelText('Price')).toHaveDisplayValue('75.00');
  });

  it('should ask before discarding typed text', async () => {
    await renderAsSeller('sell');
    await typeText('Title', 'Old driver');

    await pressLabel('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('PhotosField', () => {
  it('should reorder photos', async () => {
    const app = await renderAsSeller(EDITOR_PATH);
    await pressLabel('Photo 2');
    await pressText('Move earlier');

    await pressLabel('Save changes');

    expect((await waitForUpdateBody(app)).photos).toEqual([buildPhotoUrl(2), buildPhotoUrl(1)]);
  });

  it('should remove a photo', async () => {
    const app = await renderAsSeller(EDITOR_PATH);
    await pressLabel('Photo 1, cover');
    await pressText('Remove photo');

    await pressLabel('Save changes');

    expect((await waitForUpdateBody(app)).photos).toEqual([buildPhotoUrl(2)]);
  });

  it('should block saving while an upload is in progress', async () => {
    const app = await renderAsSeller(EDITOR_PATH);
    app.endpoints.setResponse('POST /photos', () => new Promise(() => {}));
    app.device.photoPicker.pick.mockResolvedValue({ status: 'picked', photos: [{ uri: 'file:///photo.jpg', file: 'bytes' }] });
    await pressLabel('Add photos');
    await pressText('Take a photo');
    await screen.findByLabelText('Photo 3, 0% uploaded');

    await pressLabel('Save changes');

    expect(await screen.findByText('Wait for the photos to finish uploading.')).toBeOnTheScreen();
    expect(app.endpoints.getRequests(UPDATE_ROUTE)).toEqual([]);
  });

  it('should not offer a ninth photo', async () => {
    await renderAsSeller(EDITOR_PATH, { photos: [1, 2, 3, 4, 5, 6, 7, 8].map(buildPhotoUrl) });

    await screen.findByLabelText('Photo 8');

    expect(screen.queryByLabelText('Add photos')).toBeNull();
  });
});

describe('MyListings', () => {
  it("should put one of a private seller's sold items back on sale", async () => {
    const app = await renderAsSeller('my-listings', { status: 'sold_out', quantity: 0, actions: ['restock'] });
    await pressLabel('Manage Tour driver');
    await pressText('Restock');

    await pressLabel('Put back on sale');

    expect(await waitForUpdateBody(app)).toEqual({ quantity: 1, previousQuantity: 0 });
  });
});
