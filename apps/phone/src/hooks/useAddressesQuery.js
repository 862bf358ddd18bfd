import { ADDRESSES_KEY, listAddresses } from '../services/addressesService';
import useApiQuery from './useApiQuery';

export default function useAddressesQuery() {
  return useApiQuery(ADDRESSES_KEY, listAddresses);
}
