/* global process */

/** The API origin. babel.apiUrl.js validates and inlines it at bundle time. */
export default process.env.TEEWARD_API_URL;
