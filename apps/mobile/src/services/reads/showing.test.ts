import { useLock } from '@/stores/lock';
import { act, fireEvent, renderApp, screen, waitFor } from '@/testing/app';
import { queryClient, refreshReads } from './queryClient';

let timers;

beforeEach(async () => {
  await renderApp('frontdesk', '/more');
  timers = jest.spyOn(globalThis, 'setInterval');
  await openTab('Billing');
  await screen.findByText('No bills yet');
});

afterEach(() => timers.mockRestore());

const billList = () => queryClient.getQueryCache().find({ queryKey: ['listBills'], exact: false });

const openTab = async (name) => fireEvent.press(await screen.findByRole('tab', { name }));

function passHalfMinute() {
  for (const [tick, ms] of timers.mock.calls) if (ms === 30_000) tick();
}

async function reloadsAfter(step) {
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  const before = billList().state.dataUpdateCount;
  await act(async () => step());
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
  return billList().state.dataUpdateCount - before;
}

test('the screen on show reloads on its timer and after a save', async () => {
  expect(await reloadsAfter(passHalfMinute)).toBe(1);
  expect(await reloadsAfter(refreshReads)).toBe(1);
});

test('a covered screen reloads only once it is back on top', async () => {
  await openTab('More');
  expect(await reloadsAfter(passHalfMinute)).toBe(0);
  expect(await reloadsAfter(refreshReads)).toBe(0);
  const billing = screen.getByRole('tab', { name: 'Billing' });
  expect(await reloadsAfter(() => fireEvent.press(billing))).toBe(1);
});

test('a locked app reloads only once it is unlocked', async () => {
  act(() => useLock.setState({ locked: true }));
  expect(await reloadsAfter(refreshReads)).toBe(0);
  expect(await reloadsAfter(() => useLock.setState({ locked: false }))).toBe(1);
});
