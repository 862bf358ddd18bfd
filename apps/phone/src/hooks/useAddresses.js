import { ADDRESSES_KEY, listAddresses } from '../services/addressesService';
import useApiQuery from './useApiQuery';

export default function useAddresses() {
  return useApiQuery(ADDRESSES_KEY, listAddresses);
}
