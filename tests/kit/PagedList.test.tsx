import { onlineManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import Search from 'lucide-react-native/icons/search';
import { Text } from 'react-native';

import { ApiError } from '../../src/api/errors';
import { PagedList } from '../../src/components/layout/PagedList';
import { useContracts } from '../../src/hooks/contracts/useContracts';
import { setNetworkConnected } from '../../src/state/connectionSlice';
import { renderKit } from '../support/kit';
import { setLanguage } from '../support/language';

const FIRST_PAGE = { results: [{ id: '1', customer: 'Aurora' }], next_cursor: null };
const EMPTY_STATE = { icon: Search, title: 'No contracts', message: 'Create one.' };

function ContractList({ search }: { search: string }) {
  return (
    <PagedList
      query={useContracts({ search })}
      empty={EMPTY_STATE}
      renderRow={({ customer }) => <Text>{customer}</Text>}
    />
  );
}

/** Loads the first page. Each later request fails with `status`. */
async function renderLoadedList(status = 500) {
  const error = new ApiError(status, { code: 'failed', message: 'It failed.', fields: {} });
  const request = jest.fn().mockResolvedValueOnce(FIRST_PAGE).mockRejectedValue(error);
  const runtime = renderKit(<ContractList search="" />, request);
  await screen.findByText('Aurora');
  return runtime;
}

beforeAll(() => setLanguage('en'));

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
});

test('a new filter that fails shows the error', async () => {
  await renderLoadedList();

  screen.rerender(<ContractList search="Torre" />);

  expect(await screen.findByText('It failed.')).toBeOnTheScreen();
});

test('a new filter offline shows the offline state', async () => {
  const { store } = await renderLoadedList();
  onlineManager.setOnline(false);
  act(() => void store.dispatch(setNetworkConnected(false)));

  screen.rerender(<ContractList search="Torre" />);

  expect(await screen.findByText('No connection')).toBeOnTheScreen();
});

test('a failed refresh marks the rows as out of date', async () => {
  const { queryClient } = await renderLoadedList();

  await act(() => queryClient.refetchQueries());

  expect(await screen.findByText(/may be out of date/)).toBeOnTheScreen();
});

test('a refused refresh removes the rows', async () => {
  const { queryClient } = await renderLoadedList(403);

  await act(() => queryClient.refetchQueries());

  await screen.findByText('It failed.');
  expect(screen.queryByText('Aurora')).toBeNull();
});
