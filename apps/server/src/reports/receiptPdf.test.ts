import { afterAll, beforeAll, expect, test } from 'vitest';
import { billPatient, itemIdsOf } from '../testing/billing';
import { overlapsOn, readPdf } from '../testing/readPdf';
import { startTestServer } from '../testing/testServer';

let server, desk;
beforeAll(async () => {
  server = await startTestServer();
  desk = await server.signIn('frontdesk');
});
afterAll(() => server.close());

const receiptOf = async ({ id }, user = desk) =>
  readPdf(await user.api.getReceiptPdf({ params: { id } }));

test('a receipt has the items, discount, each payment with its reference and taker, and the due', async () => {
  const bill = await billPatient(desk, ['CBC', 'URINE'], {
    discount: { kind: 'percent', value: 10 },
    payments: [
      { mode: 'cash', amount: 100_00 },
      { mode: 'upi', amount: 150_50, ref: '412345678901' },
      { mode: 'card', amount: 50_00, ref: 'A1B2C3', cardLast4: '4242' },
    ],
  });
  const { text, pages } = await receiptOf(bill);
  expect(text).toContain(`1 ${bill.items[0].name} ₹300.00`);
  expect(text).toContain(
    'Gross ₹500.00\nDiscount (10%) −₹50.00\nNet ₹450.00\nPaid ₹300.50\nDue ₹149.50',
  );
  expect(text).toContain('Cash payment Pooja Nair ₹100.00');
  expect(text).toContain('UPI payment Ref 412345678901 Pooja Nair ₹150.50');
  expect(text).toMatch(/Card payment Ref A1B2C3.*₹50\.00.*4242/s);
  expect(text).toContain('Three Hundred Rupees And Fifty Paise Only');
  expect(overlapsOn(pages[0])).toEqual([]);
});

test('a large advance is grouped the Indian way, in figures and in words', async () => {
  const bill = await billPatient(desk, ['CBC'], {
    payments: [{ mode: 'upi', amount: 1_23_456_50, ref: '400000000001' }],
    confirm: ['keep_as_advance'],
  });
  const { text } = await receiptOf(bill);
  expect(text).toContain('Paid ₹1,23,456.50\nAdvance ₹1,23,156.50');
  expect(text).toContain('One Lakh Twenty Three Thousand Four Hundred Fifty Six Rupees And Fifty');
});

test("a transfer names the other bill's number unbroken", async () => {
  const source = await billPatient(desk, ['CBC'], {
    payments: [{ mode: 'cash', amount: 500_00 }],
    confirm: ['keep_as_advance'],
  });
  const later = await billPatient(desk, ['TSH'], {
    patientId: source.patientId,
    useAdvance: 200_00,
  });
  expect((await receiptOf(later)).text).toContain(source.number);
  expect((await receiptOf(source)).text).toContain(later.number);
});

test('a refund is listed, and a cancelled bill says so', async () => {
  const { id, version } = await billPatient(desk, ['CBC', 'URINE'], {
    payments: [{ mode: 'cash', amount: 500_00 }],
  });
  const refund = (amount) => ({ action: 'refund', refunds: [{ mode: 'cash', amount }] });
  const edited = await desk.api.editBill({
    params: { id },
    body: { version, itemIds: await itemIdsOf(desk, ['CBC']), surplus: refund(200_00) },
  });
  const { text } = await receiptOf(edited);
  expect(text).toContain('Cash refund Pooja Nair −₹200.00');
  expect(text).toContain('Net ₹300.00\nPaid ₹300.00\nDue ₹0.00');
  expect(text).not.toMatch(/cancel/i);

  await desk.api.cancelBill({
    params: { id },
    body: { version: edited.version, reason: 'Left before the draw', surplus: refund(300_00) },
  });
  expect((await receiptOf({ id })).text).toMatch(/CANCELLED.*Cancelled.*cancelling ₹0\.00/s);
});

test('only those who may see bills get a receipt, and only in their own lab', async () => {
  const bill = await billPatient(desk, ['CBC']);
  expect((await receiptOf(bill, await server.signIn('accounts'))).text).toContain('Due ₹300.00');
  for (const [user, status] of [
    [await server.signIn('pathologist'), 403],
    [await server.signIn('technician'), 403],
    [await server.signIn('owner', { orgCode: 'OTHER' }), 404],
  ]) {
    await expect(receiptOf(bill, user)).rejects.toMatchObject({ status });
  }
});
