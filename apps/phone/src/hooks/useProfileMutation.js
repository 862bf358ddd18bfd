import { useQueryClient } from '@tanstack/react-query';
import { PROFILE_KEY } from '../services/profileService';
import useApiMutation from './useApiMutation';

/** A `useApiMutation` whose result replaces the cached profile before `onSuccess` runs. */
export default function useProfileMutation(sendRequest, { onSuccess, ...options } = {}) {
  const queryClient = useQueryClient();
  return useApiMutation(sendRequest, {
    ...options,
    onSuccess: async (profile) => {
      // A refetch that started before the mutation would overwrite `profile` with stale data.
      await queryClient.cancelQueries({ queryKey: PROFILE_KEY });
      queryClient.setQueryData(PROFILE_KEY, profile);
      onSuccess?.(profile);
    },
  });
}
