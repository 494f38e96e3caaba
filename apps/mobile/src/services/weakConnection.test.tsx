import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, lab, launchApp, phone, renderApp, screen, waitFor } from '@/testing/app';
import { billTube } from '@/testing/samples';
import { leaveFor, press, submitSignIn, type } from '@/testing/steps';
import { useSessionStore } from '@/stores/session';
import { refreshProfile } from './api';
import { refreshReads } from './reads/queryClient';

let clerk;
let bill;
let sampleUrl;

beforeEach(async () => {
  const patient = { name: 'Asha Verma', ageYears: 34, sex: 'F', phone: '9876543210' };
  ({ staff: clerk, bill, url: sampleUrl } = await billTube(['TSH'], { patient }));
});

const TSH = 'TSH';
const payments = async () => (await clerk.api.getBill({ params: { id: bill.id } })).payments;
const savedTsh = async () =>
  (await clerk.api.getSample({ params: bill.samples[0] })).tests[0].parameters[0].result?.value;
const saveButton = () => screen.getByRole('button', { name: 'Save' });
const stored = async () => AsyncStorage.multiGet(await AsyncStorage.getAllKeys());

async function setOffline(offline) {
  lab.setOffline(offline);
  await act(refreshProfile);
}

describe('reading', () => {
  test('a screen seen before opens offline, dated once it is not from today', async () => {
    await renderApp('frontdesk', '/billing');
    await screen.findByText('Asha Verma');
    lab.setOffline(true);
    await launchApp('/billing');
    await screen.findByText(/^Offline — last updated 07:\d\d$/);
    screen.getByText('Asha Verma');

    leaveFor(24 * 60);
    await type('Password', 'demo-pass');
    await press('Unlock');
    await screen.findByText(/^Offline — last updated 6 Jan, 07:\d\d$/);
    await launchApp(`/bills/${bill.id}`);
    await screen.findByText(/no copy of this yet/);
    await setOffline(false);
    await screen.findByRole('button', { name: 'Add payment' });
  });

  test("a colleague's change shows on returning to a tab", async () => {
    await renderApp('frontdesk', '/billing');
    await screen.findByText('Asha Verma');
    fireEvent.press(screen.getByRole('tab', { name: 'More' }));
    const body = { version: bill.patient.version, name: 'Asha Sharma' };
    await clerk.api.correctPatient({ params: { id: bill.patientId }, body });
    fireEvent.press(screen.getByRole('tab', { name: 'Billing' }));
    await screen.findByText('Asha Sharma');
  });

  test('a record that the user may no longer see is dropped, offline too', async () => {
    await renderApp('frontdesk', `/bills/${bill.id}`);
    await screen.findByText('Asha Verma');
    await lab.sql('update user_branches set branch_id = $1 where user_id = $2', [
      clerk.branches[1].id,
      useSessionStore.getState().session.user.id,
    ]);
    await act(refreshReads);
    await screen.findByText('Station Road · Demo');
    await screen.findByText('Not available');
    lab.setOffline(true);
    await launchApp(`/bills/${bill.id}`);
    await screen.findByText(/no copy of this yet/);
  });

  test.each([
    ['update users set active = false', 'Your session has ended. Sign in again.'],
    ['update labs set mobile_addon = false', 'Mobile add-on not active for this lab'],
  ])('after "%s" the next request leads to Sign in', async (change, message) => {
    await renderApp('frontdesk', '/billing');
    await screen.findByText('Asha Verma');
    await lab.sql(change);
    await act(refreshReads);
    await screen.findByText(message);
    expect(screen.queryByText('Asha Verma', { includeHiddenElements: true })).toBeNull();
    await waitFor(async () => expect(await stored()).toEqual([]));
  });
});

describe('saving', () => {
  test('results typed offline are kept through a restart, and never sent by themselves', async () => {
    await renderApp('technician', sampleUrl);
    await screen.findByLabelText(TSH);
    await setOffline(true);
    await type(TSH, '2.5');
    screen.getByText('Your input is kept on this phone.');
    expect(saveButton()).toBeDisabled();

    await launchApp(sampleUrl);
    await screen.findByText('Unsaved input restored');
    expect(screen.getByLabelText(TSH)).toHaveDisplayValue('2.5');
    await setOffline(false);
    expect(await savedTsh()).toBeUndefined();
    fireEvent.press(saveButton());
    await waitFor(async () => expect(await savedTsh()).toBe('2.5'));
  });

  test('a payment whose reply was lost is recorded once, though the app restarts', async () => {
    await renderApp('frontdesk', `/bills/${bill.id}`);
    await press('Add payment');
    await type('Amount', '100');
    lab.loseNextReply({ goOffline: true });
    await press('Record ₹100');
    await screen.findByText('Not known whether this was saved');

    await launchApp(`/bills/${bill.id}`);
    await screen.findByText('Not known whether this was saved');
    await setOffline(false);
    await screen.findByText('Add payment: the earlier save went through');
    expect(screen.queryByText(/not saved yet/)).toBeNull();
    expect(await payments()).toMatchObject([{ amount: 10000 }]);
  });

  test("a payment that meets a colleague's edit is kept beside the reloaded bill", async () => {
    await renderApp('frontdesk', `/bills/${bill.id}`);
    await press('Add payment');
    await type('Amount', '100');
    lab.forceConflict();
    await press('Record ₹100');
    await screen.findByText('Someone else changed this');
    expect(await payments()).toEqual([]);

    await press('Continue with my input');
    await press('Record ₹100');
    await screen.findByText('Payment recorded');
    expect(await payments()).toMatchObject([{ amount: 10000 }]);
  });

  test("a result that meets a colleague's is shown beside it, and does not replace it", async () => {
    await renderApp('technician', sampleUrl);
    await type(TSH, '2.5');
    lab.forceConflict();
    await press('Save');
    expect(await screen.findByRole('radio', { name: /Saved now/ })).toHaveTextContent(/12/);
    expect(screen.getByRole('radio', { name: /You typed/ })).toHaveTextContent(/2\.5/);
    expect(await savedTsh()).toBe('12');
  });
});

describe('a shared phone', () => {
  async function expireSession() {
    await lab.sql('delete from sessions where user_id <> $1', [clerk.user.id]);
    await act(refreshProfile);
  }

  async function signInAndOpenSample(username) {
    await submitSignIn('DEMO', username);
    await screen.findByRole('tab', { name: 'More' });
    await launchApp(sampleUrl);
    return screen.findByLabelText(TSH);
  }

  test('after a 401 a draft waits for its own user, and another sees nothing of it', async () => {
    await renderApp('technician', sampleUrl);
    await type(TSH, '2.5');
    await expireSession();
    expect(await signInAndOpenSample('pathologist')).toHaveDisplayValue('');
    await expireSession();
    expect(await signInAndOpenSample('technician')).toHaveDisplayValue('2.5');
  });

  test('nothing is stored in the clear, and Sign out warns, then leaves nothing, offline too', async () => {
    await renderApp('allroles', '/billing');
    await type('Search name, phone or bill number', 'Asha');
    await screen.findByText('Asha Verma');
    await launchApp(sampleUrl);
    await type(TSH, '2.718');
    await launchApp('/more');

    const entries = await stored();
    expect(entries.filter(([slot]) => slot.includes('drafts'))).toHaveLength(1);
    const decoded = entries.map(([slot, text]) => `${slot} ${text} ${atob(text)}`).join();
    const token = phone.secureStore.get('token');
    for (const secret of [
      'Asha Verma',
      '"Asha"',
      '9876543210',
      '2.718',
      'demo-pass',
      'Sunrise',
      token,
    ]) {
      expect(decoded).not.toContain(secret);
    }
    expect([...phone.secureStore.values()].join()).not.toContain('demo-pass');

    await setOffline(true);
    await press(/^Sign out/);
    await screen.findByText(/Unsaved input will be erased: Results of/);
    await press('Erase and sign out');
    await screen.findByLabelText('Org code');
    await waitFor(async () => expect([...(await stored()), ...phone.secureStore]).toEqual([]));
  });
});
