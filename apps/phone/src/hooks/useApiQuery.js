import { useQuery } from '@tanstack/react-query';
import { useAuth } from '../context/AuthContext';

/** A cached query. `fetchData` receives the API client; `options` are TanStack Query's. */
export default function useApiQuery(queryKey, fetchData, options) {
  const { api } = useAuth();
  return useQuery({ queryKey, queryFn: () => fetchData(api), ...options });
}
