// localStorage keys, shared with the code that signs the preview in or inspects it.
export const CLOCK_OFFSET_KEY = 'preview.clockOffsetMs';
export const CREDENTIALS_KEY = 'preview.credentials';
export const SCHEDULED_NOTIFICATIONS_KEY = 'preview.scheduledNotifications';
