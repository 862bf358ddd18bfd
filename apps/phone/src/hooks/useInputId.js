import { v5 as createNameUuid } from 'uuid';
import useClientId from './useClientId';

/**
 * Returns `addId(input)`, for a create that has no edit route. A retry with the same input gets the
 * same id. An edited input gets a new one, so the server does not mistake it for a repeat.
 */
export default function useInputId() {
  const namespace = useClientId();
  return (input) => ({ ...input, id: createNameUuid(JSON.stringify(input), namespace) });
}
