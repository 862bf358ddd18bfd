import { CREDENTIALS_KEY } from '../storageKeys';

export default {
  load: async () => JSON.parse(localStorage.getItem(CREDENTIALS_KEY)),
  save: async (credentials) => localStorage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
  clear: async () => {
    localStorage.removeItem(CREDENTIALS_KEY);
    // Otherwise the next account would open the previous account's URL as a deep link.
    window.history.replaceState(null, '', '/');
  },
};
