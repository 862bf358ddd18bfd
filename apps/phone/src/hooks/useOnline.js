import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const isOnline = () => onlineManager.isOnline();

export default function useOnline() {
  return useSyncExternalStore(onlineManager.subscribe, isOnline);
}
