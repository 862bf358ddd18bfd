import { DateTime } from 'luxon';
import { USUAL_DURATION } from '@teeward/rules/events/limits';
import { validatePlan } from '@teeward/rules/events/plan';
import { EARNINGS_HELD_AFTER_END } from '@teeward/rules/money/limits';
import { foldText } from '@teeward/rules/text';
import { after } from '@teeward/rules/time';
import { InvalidError } from '../../lib/errors.js';
import { requireGateway } from '../payments/gateway.js';
import { requirePayoutAccount } from '../people/golfers.js';
import findNearestPlace from '../places/places.nearest.service.js';
import { findTimeZone, readVenueTime, venueIso } from '../places/venueTime.js';

// A plan is the host-editable fields of an event, with `timeZone` and with times as Dates.

/** Merges parsed request `input` over `base`, which is the defaults or the stored event. */
export const mergePlan = (base, input) => {
  const merged = { ...base, ...input };
  const timeZone = findTimeZone(merged);
  const readTime = (field) => input[field] && readVenueTime(input[field], timeZone, field);
  const startsAt = readTime('startsAt') ?? base.startsAt;
  const durationMs = base.endsAt ? base.endsAt - base.startsAt : USUAL_DURATION;
  return {
    ...merged, timeZone, startsAt, endsAt: readTime('endsAt') ?? after(startsAt, durationMs),
  };
};

export const requireValidPlan = (plan, now, otherSeatCount) => {
  const errors = validatePlan(plan, now, otherSeatCount);
  const [firstMessage] = Object.values(errors);
  if (firstMessage) throw new InvalidError(firstMessage, errors);
};

export const requireCanCharge = (ctx, host) => {
  requireGateway(ctx);
  requirePayoutAccount(host, 'host a paid event');
};

export const toPlanColumns = async (plan) => {
  const venueStart = DateTime.fromJSDate(plan.startsAt, { zone: plan.timeZone, locale: 'en-US' });
  return {
    title: plan.title,
    type: plan.type,
    visibility: plan.visibility,
    venueName: plan.venueName,
    venueAddress: plan.venueAddress,
    cityLabel: (await findNearestPlace(plan)).label,
    lat: plan.lat,
    lng: plan.lng,
    timeZone: plan.timeZone,
    startsAt: plan.startsAt,
    endsAt: plan.endsAt,
    venueStartsAt: venueIso(plan.startsAt, plan.timeZone),
    venueEndsAt: venueIso(plan.endsAt, plan.timeZone),
    venueDate: venueStart.toISODate(),
    capacity: plan.capacity,
    hostPlays: plan.hostPlays,
    guests: plan.guests,
    handicapMin: plan.handicapMin,
    handicapMax: plan.handicapMax,
    priceMinor: plan.priceMinor,
    description: plan.description,
    searchText: foldText(`${plan.title} ${plan.venueName}`),
    earningsDueAt: plan.priceMinor > 0 ? after(plan.endsAt, EARNINGS_HELD_AFTER_END) : null,
  };
};
