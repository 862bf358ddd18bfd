import { HOUR } from '@teeward/rules/time';
import { getAbout } from '../services/profileService';
import useApiQuery from './useApiQuery';

export const useAboutQuery = () => useApiQuery(['about'], getAbout, { staleTime: HOUR, meta: { persist: 'always' } });

/** Returns `{ currency, publicUrl, operatorName, supportEmail }`; defined once signed in. */
export default function useAbout() {
  return useAboutQuery().data;
}
