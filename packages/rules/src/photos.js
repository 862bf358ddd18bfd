import { DAY } from './time.js';

export const MAX_PHOTO_MEGABYTES = 10;
export const MAX_PHOTO_BYTES = MAX_PHOTO_MEGABYTES * 1024 * 1024;
// A little over what a "50 megapixel" phone camera really takes.
export const MAX_PHOTO_MEGAPIXELS = 52;
export const PHOTO_UPLOADS_PER_MINUTE = 30;
export const UNUSED_PHOTO_LIFETIME = 30 * DAY;
export const PHOTO_EDGE_PX = 1600;
export const THUMBNAIL_EDGE_PX = 480;

/** Photo addresses are paths on the API, so stored ones outlive a change of domain. */
export const PHOTO_URL_PATTERN = /^\/photos\/([0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12})\.jpg$/;

export const photoUrlOf = (id) => `/photos/${id}.jpg`;
export const photoIdOf = (url) => PHOTO_URL_PATTERN.exec(url)[1];
export const thumbnailUrlOf = (url) => url.replace(/\.jpg$/, '-thumb.jpg');
