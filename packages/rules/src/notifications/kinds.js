/**
 * What a golfer can switch on or off. Every notification reaches the inbox; a kind that is off
 * raises no banner and sends no mail.
 */
export const NOTIFICATION_KINDS = {
  match: { label: 'Matches and connections', mailed: true },
  invite: { label: 'Invitations', mailed: true },
  seat: { label: 'Seats, requests and waitlists', mailed: true },
  plan: { label: 'Changed plans and announcements', mailed: true },
  money: { label: 'Orders, payments and refunds', mailed: true },
  chat: { label: 'Messages', mailed: true },
  reminder: { label: 'Reminders before you play', mailed: false },
  nearby: { label: 'Nearby rounds that need a player', mailed: true, optIn: true },
  account: { label: 'Your account', mailed: true },
};

export const KINDS_OFF_AT_FIRST = Object.keys(NOTIFICATION_KINDS)
  .filter((kind) => NOTIFICATION_KINDS[kind].optIn);
