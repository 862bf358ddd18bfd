export const EVENT_TYPES = {
  casual: 'Casual round',
  competitive: 'Competitive match',
  social: 'Social',
  outing: 'Outing',
  tournament: 'Tournament',
};

export const VISIBILITIES = { public: 'Public', private: 'Private' };

export const GENDER_LIMITS = { female: 'Women only', male: 'Men only', nonbinary: 'Nonbinary golfers only' };

export const MY_EVENT_LISTS = {
  hosting: 'Hosting',
  going: 'Going',
  invited: 'Invited',
  requested: 'Requested',
  waitlisted: 'Waitlisted',
  past: 'Past',
};

export const ROSTER_STATES = {
  going: 'Going',
  held: 'Seat held',
  requested: 'Requested',
  waitlisted: 'Waitlisted',
  declined: 'Declined',
  left: 'Left',
  removed: 'Removed',
};
