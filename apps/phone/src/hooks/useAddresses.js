import { listAddresses } from '../services/addressesService';
import useApiQuery from './useApiQuery';

export const ADDRESSES_KEY = ['addresses'];

export default function useAddresses() {
  return useApiQuery(ADDRESSES_KEY, listAddresses);
}
