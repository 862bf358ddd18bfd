import { useRef } from 'react';
import useClientId from './useClientId';

/**
 * Returns a request function that creates one resource however often it is called. Both arguments
 * receive `(api, { id, ...input })`. If only a response was lost, the server keeps that earlier
 * input, so an input that has changed between attempts is also sent to `updateResource`.
 */
export default function useIdempotentCreate(createResource, updateResource) {
  const id = useClientId();
  const sentInputs = useRef(new Set());
  return async (api, input) => {
    sentInputs.current.add(JSON.stringify(input));
    const created = await createResource(api, { ...input, id });
    return sentInputs.current.size > 1 ? updateResource(api, { ...input, id }) : created;
  };
}
