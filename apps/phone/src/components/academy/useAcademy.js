import { useQueryClient } from '@tanstack/react-query';
import useApiQuery from '../../hooks/useApiQuery';
import { findCachedRow } from '../../hooks/usePagedQuery';
import {
  ACADEMY_KEY, getBooking, getBookingKey, getOffering,
} from '../../services/academyService';

/** The placeholder is a list row, which has no `sessions`. */
export const useOfferingQuery = (id) => {
  const queryClient = useQueryClient();
  return useApiQuery([...ACADEMY_KEY, 'offering', id], (api) => getOffering(api, id), {
    placeholderData: () => findCachedRow(queryClient, ACADEMY_KEY, 'offerings', id),
  });
};

export const useBookingQuery = (id, options) => {
  const queryClient = useQueryClient();
  return useApiQuery(getBookingKey(id), (api) => getBooking(api, id), {
    placeholderData: () => findCachedRow(queryClient, [...ACADEMY_KEY, 'bookings'], 'bookings', id),
    ...options,
  });
};
