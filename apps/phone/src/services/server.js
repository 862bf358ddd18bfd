import axios from 'axios';
import { io } from 'socket.io-client';
import { SECOND } from '@teeward/rules/time';

/** Creates the HTTP client and the socket factory for the API at `url`. */
export default function createServer(url) {
  return {
    url,
    http: axios.create({ baseURL: url, timeout: 15 * SECOND }),
    createSocket: (getToken) => io(url, {
      transports: ['websocket'],
      auth: (callback) => callback({ token: getToken() }),
      autoConnect: false,
      forceNew: true,
      reconnectionDelayMax: 15 * SECOND,
    }),
  };
}
