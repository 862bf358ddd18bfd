import { foldText } from '../text.js';

const TRACKING_PAGES = new Map([
  ['UPS', 'https://www.ups.com/track?tracknum='],
  ['USPS', 'https://tools.usps.com/go/TrackConfirmAction?tLabels='],
  ['FedEx', 'https://www.fedex.com/fedextrack/?trknbr='],
  ['DHL', 'https://www.dhl.com/global-en/home/tracking.html?tracking-id='],
  ['Royal Mail', 'https://www.royalmail.com/track-your-item#/tracking-results/'],
  ['Canada Post', 'https://www.canadapost-postescanada.ca/track-reperage/en#/search?searchFor='],
  ['Australia Post', 'https://auspost.com.au/mypost/track/details/'],
]);

/** The carriers whose numbers link to a tracking page. Any other can be typed by name. */
export const CARRIERS = [...TRACKING_PAGES.keys()];

const letters = (name) => foldText(name).replace(/ /g, '');

const SPELLINGS = new Map([
  ...CARRIERS.map((name) => [letters(name), name]),
  ['unitedparcelservice', 'UPS'],
  ['uspostalservice', 'USPS'],
  ['unitedstatespostalservice', 'USPS'],
  ['federalexpress', 'FedEx'],
  ['dhlexpress', 'DHL'],
  ['postescanada', 'Canada Post'],
  ['auspost', 'Australia Post'],
]);

export const findKnownCarrier = (name) => SPELLINGS.get(letters(name));

/** "fed ex" is FedEx. A carrier that we don't know keeps the name it was given. */
export const carrierName = (input) => findKnownCarrier(input) ?? input;

export const tidyTrackingNo = (input) => input.replace(/\s/g, '').toUpperCase();

export const trackingUrl = (carrier, trackingNo) => (
  TRACKING_PAGES.has(carrier)
    ? TRACKING_PAGES.get(carrier) + encodeURIComponent(trackingNo.replace(/-/g, ''))
    : null
);
