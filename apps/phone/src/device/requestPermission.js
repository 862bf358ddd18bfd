import { Platform } from 'react-native';
import { request, RESULTS } from 'react-native-permissions';

const STATUS_BY_RESULT = {
  [RESULTS.GRANTED]: 'granted',
  [RESULTS.LIMITED]: 'granted',
  [RESULTS.DENIED]: 'denied',
  [RESULTS.BLOCKED]: 'denied',
  [RESULTS.UNAVAILABLE]: 'unavailable',
};

/**
 * Resolves to 'granted', 'denied' or 'unavailable'. `permissionByPlatform` is `{ ios?, android? }`;
 * an omitted platform needs no permission.
 */
export default async function requestPermission(permissionByPlatform) {
  const permission = Platform.select(permissionByPlatform);
  return permission ? STATUS_BY_RESULT[await request(permission)] : 'granted';
}
