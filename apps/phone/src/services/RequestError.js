const NO_RESPONSE_MESSAGE = "We couldn't reach Teeward. Check your signal and try again.";

/** A failed request. `message` is user-facing; `body` is the API error response, or `{}`. */
export default class RequestError extends Error {
  constructor({ response } = {}) {
    // A proxy or captive portal can respond with a body that is not an API error.
    const body = response?.data?.success === false ? response.data : {};
    super(body.message ?? NO_RESPONSE_MESSAGE);
    this.body = body;
    this.code = body.code ?? 'no_response';
    this.fields = body.fields ?? {};
    this.retryable = !body.code || response.status >= 500;
  }
}

/** Returns the error of a request that was never sent, because the device is offline. */
export const createOfflineError = () => Object.assign(new RequestError(), {
  code: 'offline', message: "You're offline. Reconnect and try again.",
});
