import {
  ApiError, InvalidError, TooLargeError, UnavailableError,
} from './errors.js';

const refusalFor = (error) => {
  if (error instanceof ApiError) return error;
  // Express and its body parsers mark the caller's mistakes with a status.
  if (error.status === 413) return new TooLargeError();
  if (error.status >= 400 && error.status < 500) return new InvalidError("That request couldn't be read.");
  if (error.databaseUnreachable) {
    return new UnavailableError('service_unavailable', 'Teeward is unavailable for a moment. Please try again.');
  }
  return new ApiError(500, 'internal', 'Something went wrong on our side. Please try again.');
};

/** The one place where an error becomes a reply, for routes and sockets alike. */
export default function failureReply(error, log) {
  const refusal = refusalFor(error);
  if (refusal.status >= 500 && refusal !== error) log.error({ err: error }, 'request failed');
  const { code, message, details } = refusal;
  return {
    status: refusal.status,
    body: {
      success: false, code, message, ...details,
    },
  };
}
