import {
  applyDefaults, clickFirst, fillField, lookUpByLogin, lookUpByTitle,
} from './helpers.js';

const DRIVER = lookUpByTitle('listings', 'Tour driver, 10.5°');
const POLO = lookUpByTitle('listings', 'Piqué polo, navy');
const POLO_EDITOR = lookUpByTitle('listings', 'Piqué polo, navy', '/sell?id=:id');

// The viewer gets its role only once it has faded in.
const waitForDialog = ({ page }) => page.getByRole('dialog').waitFor();

export default {
  ...applyDefaults({ login: 'morgan', path: '/shop' }, {
    Shop: { text: 'Tour driver', loadsData: true },
    'Shop-no-results': { steps: [fillField(/^Search/, 'trombone')], text: 'Nothing found' },
    'Shop-filtered': { steps: ['Filter and sort', clickFirst('radio', /^Left/), 'Show results'], text: 'Left-handed irons' },
    ListingFilterSheet: { steps: ['Filter and sort'], text: 'Show results' },
    Listing: { path: DRIVER, text: 'Total with shipping', loadsData: true },
    'Listing-pro-shop': { path: POLO, text: 'Verified pro shop' },
    'Listing-photos': { path: DRIVER, steps: ['Photo 1 of 2', waitForDialog], text: '1 of 2' },
    SellerListings: { path: lookUpByLogin('/sellers/:id', 'walt'), text: 'Piqué polo', loadsData: true },
    MyListings: {
      path: '/my-listings', text: 'Old travel cover', loadsData: true, emptyText: 'No listings yet',
    },
    ListingEditor: { path: '/sell', text: 'New listing' },
    'ListingEditor-ships-to': { path: '/sell', steps: [/^Ships to/], text: 'Ship anywhere' },
    'ListingEditor-invalid': {
      path: '/sell', steps: ['Publish'], text: /^Check the/, needsOwnPage: true,
    },
  }),
  ...applyDefaults({ login: 'walt', path: POLO }, {
    'Listing-own': { text: 'Yours from a sale' },
    'Listing-menu': { steps: [/^Manage/], text: 'Duplicate', showsUserText: true },
    RestockSheet: { steps: [/^Manage/, 'Restock'], text: 'Save stock' },
    RemoveListingSheet: { steps: [/^Manage/, 'Remove'], text: 'Remove this listing?' },
    'ListingEditor-edit': { path: POLO_EDITOR, text: 'Save changes' },
    'ListingEditor-photo-menu': { path: POLO_EDITOR, steps: ['Photo 2'], text: 'Move earlier' },
  }),
};
