import { QueryObserver } from '@tanstack/react-query';
import { createQueryClient, refreshQueries } from '../queryClient';

const queryClient = createQueryClient(() => {});
const CLIENT_QUERY = { queryKey: ['client'], meta: { tables: ['client' as const] } };

function observeQuery(queryFn: () => Promise<string>) {
  const observer = new QueryObserver(queryClient, { ...CLIENT_QUERY, queryFn });
  observer.subscribe(() => {});
  return observer;
}

afterEach(() => queryClient.clear());

test('discards a first read that started before the change', async () => {
  let finishFirstRead = (_name: string) => {};
  const firstRead = new Promise<string>(resolve => (finishFirstRead = resolve));
  const observer = observeQuery(jest.fn().mockReturnValueOnce(firstRead).mockResolvedValue('new'));
  const refreshing = refreshQueries(queryClient, ['client']);
  finishFirstRead('old');
  await refreshing;
  expect(observer.getCurrentResult().data).toBe('new');
});

test('removes a cached result that no screen observes', async () => {
  await queryClient.fetchQuery({ ...CLIENT_QUERY, queryFn: async () => 'old' });
  await refreshQueries(queryClient, ['client']);
  expect(queryClient.getQueryData(CLIENT_QUERY.queryKey)).toBeUndefined();
});

test('does not read again after a change to another table', async () => {
  const readClient = jest.fn().mockResolvedValue('current');
  observeQuery(readClient);
  await refreshQueries(queryClient, ['expense']);
  expect(readClient).toHaveBeenCalledTimes(1);
});
