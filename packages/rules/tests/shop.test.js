import { describe, expect, it } from 'vitest';
import { addressLines, COUNTRIES, readPostcode } from '../src/shop/addresses.js';
import { addressSchema } from '../src/shop/addressSchemas.js';
import { orderAmounts } from '../src/shop/amounts.js';
import { carrierName, trackingUrl } from '../src/shop/carriers.js';
import { suggestCarrier } from '../src/shop/suggestCarrier.js';
import { missingToPublish, readLoft } from '../src/shop/listingSchemas.js';

const STREET = { shipName: 'Sam Ortiz', shipLine1: '12 Fairway Dr', shipCity: 'Springfield' };

const parseAddress = (shipCountry, shipRegion, shipPostal) => addressSchema.safeParse({
  ...STREET, shipCountry, shipRegion, shipPostal,
});

describe('order amounts', () => {
  it.each([
    [10000, 1250, 1, 11250, 800],
    [1999, 0, 1, 1999, 160],
    [6, 0, 1, 6, 0],
    [7, 0, 1, 7, 1],
    [106, 500, 3, 818, 25],
  ])('should price %i plus %i shipping, quantity %i, at %i with a fee of %i', (priceMinor, shippingMinor, qty, totalMinor, feeMinor) => {
    expect(orderAmounts({ priceMinor, shippingMinor }, qty))
      .toMatchObject({ totalMinor, feeMinor });
  });
});

describe('addresses', () => {
  it.each([
    ['us', 'arizona', '85251', 'AZ', '85251'],
    ['US', 'n.y.', '10001 1234', 'NY', '10001-1234'],
    ['CA', 'Québec', 'h2x1y4', 'QC', 'H2X 1Y4'],
    ['AU', 'vic', '3000', 'VIC', '3000'],
    ['GB', '', 'ky169sf', null, 'KY16 9SF'],
    ['NL', null, '1012ab', null, '1012 AB'],
    ['IE', null, '', null, null],
    ['HK', null, null, null, null],
  ])('should normalise %s, %j, %j', (country, region, postcode, shipRegion, shipPostal) => {
    expect(parseAddress(country, region, postcode).data).toMatchObject({ shipRegion, shipPostal });
  });

  it.each([
    ['US', '', '85251', 'State is required.'],
    ['US', 'Ontario', '85251', 'Choose a state from the list.'],
    ['US', 'AZ', '852', "ZIP code doesn't look right for United States."],
    ['GB', '', '', 'Postcode is required.'],
    ['ZZ', '', '', 'Choose a country.'],
  ])('should reject %s, %j, %j', (country, region, postcode, message) => {
    expect(parseAddress(country, region, postcode).error.issues).toMatchObject([{ message }]);
  });

  it('should report every empty field at once', () => {
    const { error } = addressSchema.safeParse({
      shipName: '', shipLine1: '', shipCity: '', shipCountry: 'US',
    });

    expect(error.issues.map(({ path }) => path[0])).toEqual(['shipName', 'shipLine1', 'shipCity', 'shipRegion', 'shipPostal']);
  });

  it('should have a usable postcode rule for every country', () => {
    expect(() => Object.keys(COUNTRIES).map((country) => readPostcode('1234', country))).not.toThrow();
  });

  it.each([
    ['US', 'IL', '62701', 'Springfield IL 62701'],
    ['DE', null, '10115', '10115 Springfield'],
  ])('should write the city line as %s does', (country, region, postcode, expected) => {
    expect(addressLines(parseAddress(country, region, postcode).data)[2]).toBe(expected);
  });
});

describe('carriers', () => {
  it.each([
    ['1z 999 aa1 01 2345 6784', 'UPS'],
    ['9400 1112 0108 0805 4830 16', 'USPS'],
    ['986578788855', 'FedEx'],
    ['3318810025', 'DHL'],
    ['RB123456785GB', 'Royal Mail'],
    ['RB123456785CA', 'Canada Post'],
    ['RB123456785AU', 'Australia Post'],
    ['RB123456785DE', null],
    ['hello', null],
    ['', null],
  ])('should suggest for %j the carrier %j', (trackingNo, expected) => {
    expect(suggestCarrier(trackingNo)).toBe(expected);
  });

  it.each([['fed ex', 'FedEx'], ['U.S.P.S.', 'USPS'], ['Evri', 'Evri']])('should read %j as %s', (input, expected) => {
    expect(carrierName(input)).toBe(expected);
  });

  it('should escape the tracking number in a link', () => {
    expect(trackingUrl('UPS', '1&x=2')).toBe('https://www.ups.com/track?tracknum=1%26x%3D2');
  });

  it('should return no link for an unknown carrier', () => {
    expect(trackingUrl('Evri', 'H01')).toBeNull();
  });
});

describe('listing input', () => {
  it.each([['10,5°', 10.5], [' 56 deg', 56], ['90', undefined], ['ten', undefined]])('should read the loft %j as %j', (input, expected) => {
    expect(readLoft(input).value).toBe(expected);
  });

  it('should accept free shipping as set', () => {
    expect(missingToPublish({ shippingMinor: 0 })).not.toHaveProperty('shippingMinor');
  });
});
