import { z } from 'zod';
import { offeringFields } from '@teeward/rules/academy/schemas';
import { typedAmount } from '@teeward/rules/money/amounts';
import { decimalAmount } from '@teeward/rules/money/format';

export const createOfferingFormSchema = (currency) => {
  const { lat, lng, ...fields } = offeringFields.shape;
  return z.object({
    ...fields,
    priceMinor: typedAmount(currency),
    point: z.object({ lat, lng }, { error: 'Choose a place.' }),
  }).transform(({ point, ...values }) => ({ ...values, ...point }));
};

export const toFormValues = (offering) => ({
  kind: offering?.kind ?? 'lesson',
  title: offering?.title ?? '',
  description: offering?.description ?? '',
  priceMinor: offering ? decimalAmount(offering.priceMinor, offering.currency) : '',
  venueName: offering?.venueName ?? '',
  venueAddress: offering?.venueAddress ?? '',
  point: offering ? { lat: offering.lat, lng: offering.lng, label: offering.cityLabel } : null,
  active: offering?.active ?? true,
});
