import { createContext, useContext } from 'react';

export const ServerContext = createContext(null);

export const useServer = () => useContext(ServerContext);
