import { act, lab, phone, renderApp, screen, waitFor } from '@/testing/app';
import { press } from '@/testing/steps';
import { endSession } from '@/services/account/sessionLife';
import { verifiedBill } from '../../../../server/src/testing/reports';

const viewer = () => waitFor(() => screen.UNSAFE_getByType('Pdf'));

async function openReport(body = {}) {
  const staff = await lab.signIn('allroles');
  const { id } = await verifiedBill(staff, 'TSH', {}, body);
  await renderApp('frontdesk', `/report/${id}`);
  const events = async () => (await staff.api.getReport({ params: { billId: id } })).events;
  return { events, pdf: await viewer() };
}

test('the viewer reads a local file, the share sheet gets another, and signing out wipes both', async () => {
  const { events, pdf } = await openReport();
  expect(pdf.props.trustAllCerts).toBe(false);
  expect([...phone.files.keys()]).toEqual([pdf.props.source.uri]);

  await press('Share');
  await waitFor(() => expect(phone.shared).toHaveLength(1));
  expect(await events()).toMatchObject([{ kind: 'shared', letterhead: true }]);
  expect(phone.shared[0]).toMatch(/\/Report-MN-26-27-000001\.pdf$/);
  expect(Buffer.from(phone.files.get(phone.shared[0])).toString('latin1')).toMatch(/^%PDF/);

  await act(() => endSession(null));
  await waitFor(() => expect(phone.files.size).toBe(0));
});

test('saying no to money due shares nothing and records nothing', async () => {
  const { events } = await openReport({ discount: undefined });
  await press('Share');
  await screen.findByText(/₹350 is still due/);
  await press('Cancel');
  await waitFor(() => expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled());
  expect(phone.shared).toEqual([]);
  expect(await events()).toEqual([]);
});
