import { HOUR } from '@teeward/rules/time';
import { ABOUT_KEY, getAbout } from '../services/profileService';
import useApiQuery from './useApiQuery';

export const useAboutQuery = () => useApiQuery(ABOUT_KEY, getAbout, { staleTime: HOUR, meta: { persist: 'always' } });

/** Returns `{ currency, publicUrl, operatorName, supportEmail }`; defined once signed in. */
export default function useAbout() {
  return useAboutQuery().data;
}
