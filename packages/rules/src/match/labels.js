export const SWIPE_ACTIONS = { pass: 'Pass', connect: 'Connect' };
