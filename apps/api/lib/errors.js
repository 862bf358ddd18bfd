/* eslint-disable max-classes-per-file */

/** A refusal whose message is fit to show a golfer. `details` are added to the reply. */
export class ApiError extends Error {
  constructor(status, code, message, details = {}) {
    super(message);
    this.status = status;
    this.code = code;
    this.details = details;
  }
}

export class InvalidError extends ApiError {
  /** @param {Record<string, string>} [fields] each input at fault, with its message */
  constructor(message, fields) { super(400, 'invalid', message, { fields }); }
}

export const invalidField = (field, message) => new InvalidError(message, { [field]: message });

export class UnauthenticatedError extends ApiError {
  constructor(message = 'Please sign in again.') { super(401, 'unauthenticated', message); }
}

export class PaymentFailedError extends ApiError {
  constructor(message, details) { super(402, 'payment_failed', message, details); }
}

export class ForbiddenError extends ApiError {
  constructor(message, code = 'forbidden') { super(403, code, message); }
}

export class NotFoundError extends ApiError {
  constructor(thing = 'page') { super(404, 'not_found', `We couldn't find that ${thing}.`); }
}

export class ConflictError extends ApiError {
  constructor(code, message, details) { super(409, code, message, details); }
}

export class TooLargeError extends ApiError {
  constructor(message = "That's too large to send.") { super(413, 'too_large', message); }
}

export class RateLimitedError extends ApiError {
  constructor(message = 'Too many requests. Wait a minute and try again.') { super(429, 'rate_limited', message); }
}

export class UnavailableError extends ApiError {
  constructor(code, message) { super(503, code, message); }
}
