import { MINUTE } from '@teeward/rules/time';
import { getProfile, PROFILE_KEY } from '../services/profileService';
import useApiQuery from './useApiQuery';

export const useProfileQuery = () => (
  useApiQuery(PROFILE_KEY, getProfile, { staleTime: MINUTE, meta: { persist: 'always' } })
);

/** Returns the signed-in user's profile; defined on every screen after onboarding. */
export default function useMe() {
  return useProfileQuery().data;
}
