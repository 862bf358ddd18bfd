export const OFFERING_KINDS = { lesson: 'Lesson', clinic: 'Clinic', coaching: 'Coaching package' };

export const BOOKING_STATES = {
  pending_payment: 'Not paid yet',
  confirmed: 'Booked',
  cancelled: 'Cancelled',
  refunded: 'Refunded',
};

export const BOOKING_PERIODS = { upcoming: 'Upcoming', past: 'Past and cancelled' };

export const APPLICATION_ROLES = { instructor: 'Instructor', shop: 'Pro shop' };
