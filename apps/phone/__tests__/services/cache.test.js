import { QueryObserver } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSave } from '@tanstack/react-query-persist-client';
import { waitFor } from '@testing-library/react-native';
import { createPersistOptions, createQueryClient, removeInactiveResponses } from '../../src/services/cache';
import createTestDevice from '../support/testDevice';

const SESSION = { getCredentials: () => ({ accountId: 'account-1' }) };

/** Persists an old order list and 200 newer listings, and returns the restored query client. */
const restoreOverfullCache = async () => {
  const options = createPersistOptions(createTestDevice().storage, SESSION, 'account-1');
  const queryClient = createQueryClient();
  queryClient.setQueryData(['orders', 'list', 'buyer'], ['order-1'], { updatedAt: 1 });
  for (let index = 1; index <= 200; index += 1) {
    queryClient.setQueryData(['listings', 'detail', index], { index }, { updatedAt: 1 + index });
  }
  await persistQueryClientSave({ ...options, queryClient });

  const restoredClient = createQueryClient();
  await persistQueryClientRestore({ ...options, queryClient: restoredClient });
  return restoredClient;
};

describe('the persisted cache', () => {
  it('should keep an old list after many detail screens were opened', async () => {
    const queryClient = await restoreOverfullCache();

    expect(queryClient.getQueryData(['orders', 'list', 'buyer'])).toEqual(['order-1']);
  });

  it('should evict the oldest entries of the largest kind', async () => {
    const queryClient = await restoreOverfullCache();

    expect(queryClient.getQueryData(['listings', 'detail', 122])).toEqual({ index: 122 });
    expect(queryClient.getQueryData(['listings', 'detail', 121])).toBeUndefined();
  });
});

describe('removeInactiveResponses', () => {
  it('should keep message drafts', () => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(['connections'], []);
    queryClient.setQueryData(['state', 'messageDrafts'], { 'conversation-1': 'See you at 7' });

    removeInactiveResponses(queryClient);

    expect(queryClient.getQueriesData({})).toEqual([[['state', 'messageDrafts'], { 'conversation-1': 'See you at 7' }]]);
  });
});

describe('invalidateQueries', () => {
  it('should refetch a query whose first request was in flight', async () => {
    const queryClient = createQueryClient();
    const queryFn = jest.fn().mockResolvedValueOnce('shipped').mockResolvedValue('disputed');
    new QueryObserver(queryClient, { queryKey: ['order'], queryFn, staleTime: Infinity }).subscribe(() => {});

    queryClient.invalidateQueries({ queryKey: ['order'] });

    await waitFor(() => expect(queryClient.getQueryData(['order'])).toBe('disputed'));
  });
});
