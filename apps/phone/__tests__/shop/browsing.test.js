import {
  act, fireEventAsync, screen, waitFor,
} from '@testing-library/react-native';
import { createPage } from '../../../../dev/stand-ins/endpoints';
import { pressLabel } from '../support/interactions';
import { buildListing, buildOwnListing } from '../support/listingFixtures';
import createTestApp from '../support/testApp';

const renderWithListing = async (path, listing = buildListing()) => {
  const app = createTestApp();
  app.endpoints.setResponse('GET /listings', createPage('listings', [listing]));
  app.endpoints.setResponse('GET /listings/listing-1', { listing });
  await app.render(path);
  return app;
};

const expectLastQuery = (app, expected) => waitFor(() => (
  expect(app.endpoints.getRequests('GET /listings').at(-1).query).toEqual({ cursor: null, ...expected })
));

describe('Shop', () => {
  it('should show the price, shipping and details of a listing', async () => {
    await renderWithListing('shop');

    expect(await screen.findByText('$100')).toBeOnTheScreen();
    expect(screen.getByText('+ $12.50 ship')).toBeOnTheScreen();
    expect(screen.getByText('Left · Stiff · Like new')).toBeOnTheScreen();
  });

  it('should drop the club filters when the category changes to apparel', async () => {
    const app = await renderWithListing('shop');
    await pressLabel('Filter and sort');
    await pressLabel('Left-handed');
    await pressLabel('Good');
    await pressLabel('Show results');
    await expectLastQuery(app, { hand: 'left', condition: 'good' });

    await pressLabel('Apparel');

    await expectLastQuery(app, { category: 'apparel', condition: 'good' });
  });

  it('should reject a highest price below the lowest', async () => {
    await renderWithListing('shop');
    await pressLabel('Filter and sort');
    await fireEventAsync.changeText(await screen.findByLabelText('Lowest price'), '200');
    await fireEventAsync.changeText(screen.getByLabelText('Highest price'), '50');

    await pressLabel('Show results');

    expect(await screen.findByText("The highest price can't be below the lowest.")).toBeOnTheScreen();
  });
});

describe('Listing', () => {
  it('should show the total with shipping', async () => {
    await renderWithListing('listings/listing-1');

    expect(await screen.findByText('$112.50')).toBeOnTheScreen();
  });

  it('should show its seller the amount after the fee', async () => {
    await renderWithListing('listings/listing-1', buildOwnListing());

    expect(await screen.findByText('$104.50')).toBeOnTheScreen();
  });

  it("should warn when it does not ship to the viewer's country", async () => {
    await renderWithListing('listings/listing-1', buildListing({ shipsTo: ['GB'] }));

    expect(await screen.findByText("This seller doesn't ship to United States.")).toBeOnTheScreen();
  });

  it('should disable Buy while offline', async () => {
    const app = await renderWithListing('listings/listing-1');
    expect(await screen.findByLabelText('Buy')).toBeEnabled();

    act(() => app.device.setOnline(false));

    expect(screen.getByLabelText('Buy')).toBeDisabled();
  });

  it('should offer to report the listing', async () => {
    await renderWithListing('listings/listing-1');

    await pressLabel('More');

    expect(await screen.findByText('Report this listing')).toBeOnTheScreen();
  });
});

describe('SellerListings', () => {
  it("should request one seller's listings", async () => {
    const app = await renderWithListing('sellers/seller-1');

    await screen.findByText('Dana Kowalski');

    await expectLastQuery(app, { sellerId: 'seller-1' });
  });
});
