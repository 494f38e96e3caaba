import AsyncStorage from '@react-native-async-storage/async-storage';
import { renderHook } from '@testing-library/react-native';
import { answer, useQuestions } from '@/components/ui/overlays/questions';
import { act, lab, startSession, waitFor } from '@/testing/app';
import { refreshProfile } from '../api';
import { storedDrafts } from './draftStorage';
import { useForm } from './useForm';
import { useFormStatus, useFormValue } from './useFormState';

let clerk;
let billBody;

beforeEach(async () => {
  clerk = await lab.signIn('frontdesk');
  const { items } = await clerk.api.getCatalog({ query: {} });
  const itemIds = [items.find(({ code }) => code === 'CBC').id];
  billBody = (name, payments = []) => ({
    body: {
      branchId: clerk.branchId,
      itemIds,
      patient: { name, ageYears: 34, sex: 'F' },
      payments,
    },
  });
  await startSession('frontdesk');
});

function openForm(options = {}) {
  const onSaved = jest.fn();
  const initial = { name: '', ref: '' };
  const { result } = renderHook(() => {
    const form = useForm({
      endpoint: 'createBill',
      record: 'new',
      title: 'New bill',
      initial,
      onSaved,
      ...options,
    });
    return { form, status: useFormStatus(form) };
  });
  return { form: result.current.form, status: () => result.current.status, onSaved };
}

const billedNames = async () =>
  (await clerk.api.listBills({ query: { branchId: clerk.branchId } })).items.map(
    ({ patient }) => patient.name,
  );

async function answerNext(yes) {
  await waitFor(() => expect(useQuestions.getState()).toHaveLength(1));
  const [question] = useQuestions.getState();
  answer(question, yes);
  return question;
}

test('a double tap saves once, and leaves no draft', async () => {
  const { form, onSaved } = openForm();
  act(() => form.set({ name: 'Asha' }));
  await act(() => Promise.all([form.save(billBody('Asha')), form.save(billBody('Asha'))]));
  expect(await billedNames()).toEqual(['Asha']);
  expect(onSaved).toHaveBeenCalledTimes(1);
  expect(await storedDrafts()).toEqual([]);
});

test('a lost reply is settled at once when the server can still be asked', async () => {
  const { form } = openForm();
  lab.loseNextReply();
  const bill = await act(() => form.save(billBody('Asha')));
  expect(bill.patient.name).toBe('Asha');
  expect(await billedNames()).toEqual(['Asha']);
});

test('a request that arrives after it was given up on is never saved a second time', async () => {
  const { form, status, onSaved } = openForm();
  act(() => form.set({ name: 'Asha' }));
  lab.setOffline(true);
  await act(() => form.save(billBody('Asha')));
  act(() => form.set({ name: 'Changed too soon' }));
  expect(status()).toMatchObject({ unsettled: true, canSave: false });
  expect(form.get().name).toBe('Asha');

  lab.setOffline(false);
  await act(refreshProfile);
  await waitFor(() => expect(status().problem?.code).toBe('not_arrived'));
  const [[, { writeKey }]] = await storedDrafts();
  await clerk.api.createBill(billBody('Asha'), { writeKey });

  act(() => form.set({ name: 'Asha Verma' }));
  void form.save(billBody('Asha Verma'));
  expect((await answerNext(true)).title).toBe('The earlier save went through');
  await waitFor(() => expect(onSaved).toHaveBeenCalledTimes(1));
  expect(await billedNames()).toEqual(['Asha']);
});

test("the server's question is put to the user, and a no saves nothing", async () => {
  const upi = [{ mode: 'upi', amount: 30000, ref: '412345678901' }];
  await clerk.api.createBill(billBody('Asha', upi));
  const { form } = openForm();

  const declined = form.save(billBody('Ravi', upi));
  expect((await answerNext(false)).message).toMatch(/reference/i);
  expect(await declined).toBeUndefined();
  expect(await billedNames()).toEqual(['Asha']);

  const confirmed = form.save(billBody('Ravi', upi));
  await answerNext(true);
  expect((await confirmed).status).toBe('settled');
});

test("refusals reach their fields, whether the contract's or the server's", async () => {
  const { form, status } = openForm();
  await act(() => form.save(billBody(' ')));
  expect(Object.keys(status().errors)).toEqual(['patient.name']);
  await act(() => form.save(billBody('Asha', [{ mode: 'card', amount: 30000 }])));
  expect(Object.keys(status().errors)).toEqual(['payments.0.ref']);
  expect(status().canSave).toBe(true);
});

test('what is redacted stays on screen but is not stored', async () => {
  const { form } = openForm({ redact: (values) => ({ ...values, ref: '' }) });
  act(() => form.set({ name: 'Asha', ref: '4111111111111111' }));
  const [[, draft]] = await storedDrafts();
  expect(draft.values).toEqual({ name: 'Asha', ref: '' });
  expect(form.get().ref).toBe('4111111111111111');
});

test('nothing is sent unless its key could be stored first', async () => {
  const { form, status } = openForm();
  await storedDrafts();
  const full = new Error('database or disk is full');
  AsyncStorage.setItem.mockRejectedValueOnce(full).mockRejectedValueOnce(full);
  await act(() => form.save(billBody('Asha')));
  expect(status().problem.message).toMatch(/storage is full/);
  expect(await billedNames()).toEqual([]);
});

test('a keystroke redraws only what reads its value', () => {
  const { form } = openForm();
  const [readName, readRef] = ['name', 'ref'].map((field) =>
    jest.fn(() => useFormValue(form, (values) => values[field])),
  );
  renderHook(readName);
  renderHook(readRef);
  act(() => form.set({ name: 'A' }));
  act(() => form.set({ name: 'As' }));
  expect(readName).toHaveLastReturnedWith('As');
  expect(readRef).toHaveBeenCalledTimes(1);
});
