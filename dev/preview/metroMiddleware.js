import Metro from 'metro';
import { metroConfig } from './metroConfig.js';

/** Starts Metro in watch mode. Returns `{ middleware, end }`; each request rebuilds the bundle. */
export default function startMetroMiddleware() {
  return Metro.createConnectMiddleware(metroConfig);
}
