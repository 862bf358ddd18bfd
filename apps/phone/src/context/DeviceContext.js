import { createContext, useContext } from 'react';

export const DeviceContext = createContext(null);

/** Returns the native modules documented in `src/device/index.js`. */
export const useDevice = () => useContext(DeviceContext);
