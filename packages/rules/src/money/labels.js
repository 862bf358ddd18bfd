export const EARNING_PURPOSES = { order: 'Sale', event: 'Ticket', booking: 'Lesson' };

export const EARNING_STATUSES = {
  held: 'Held', available: 'Available', paid_out: 'Paid out', void: 'Refunded',
};
