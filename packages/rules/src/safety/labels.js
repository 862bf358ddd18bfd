export const REPORT_TARGETS = {
  user: 'golfer', listing: 'listing', event: 'event', message: 'message',
};
