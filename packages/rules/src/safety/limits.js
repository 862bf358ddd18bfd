export const REPORT_REASON_LENGTH = { max: 1000 };
