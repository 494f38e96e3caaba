import { fireEvent, lab, renderApp, screen } from '@/testing/app';
import { press, type } from '@/testing/steps';

test('a supplier payment whose reply is lost counts once, and shows in the Cash Book', async () => {
  const { api } = await lab.signIn('accounts');
  const body = { kind: 'supplier', name: 'Kaveri', openingBalance: 1000_00 } as const;
  const { id } = await api.createSupplier({ body });
  await renderApp('accounts', `/suppliers/${id}`);
  await press('Add payment');
  await type('Amount', '₹ 700.50');
  fireEvent.press(screen.getByRole('radio', { name: 'Cash' }));
  lab.loseNextReply();
  await press('Save payment');
  await screen.findByText('Cash payment');
  expect(screen.getByTestId('outstanding')).toHaveTextContent(/₹299\.50/);
  expect((await api.getSupplier({ params: { id } })).transactions).toHaveLength(1);

  await press('Go back');
  fireEvent.press(await screen.findByRole('tab', { name: 'More' }));
  await press(/Books/);
  expect(await screen.findByTestId('closing')).toHaveTextContent(/−₹700\.50/);
});
