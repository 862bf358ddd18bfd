import useApiQuery from '../../hooks/useApiQuery';
import { ADDRESSES_KEY, listAddresses } from '../../services/addressesService';

export default function useAddressesQuery() {
  return useApiQuery(ADDRESSES_KEY, listAddresses);
}
