import { fireEvent, lab, launchApp, renderApp, screen, waitFor } from '@/testing/app';
import { submitSignIn } from '@/testing/steps';

test('each reason for a refused sign-in has its own message, and what was typed stays', async () => {
  await launchApp('/billing');
  await submitSignIn('NOWHERE', 'owner');
  await screen.findByText('Org not found');
  await submitSignIn('NOADDON', 'owner');
  await screen.findByText('Mobile add-on not active for this lab');
  await submitSignIn('DEMO', 'owner', 'not-the-password');
  await screen.findByText('Wrong username or password');
  lab.setOffline(true);
  await submitSignIn('DEMO', 'owner');
  await screen.findByText(/cannot be reached/);
  expect(screen.getByLabelText('Username')).toHaveDisplayValue('owner');

  lab.setOffline(false);
  await submitSignIn(' demo ', 'Owner ');
  await screen.findByRole('tab', { name: 'More' });
  expect(screen).toHavePathname('/');
});

test('a role gets only its own tabs, menu rows and routes', async () => {
  await renderApp('technician', '/mis');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(screen.queryByRole('tab', { name: 'Billing' })).toBeNull();
  fireEvent.press(screen.getByRole('tab', { name: 'More' }));
  await screen.findByText('Settings');
  expect(screen.queryByText('Books')).toBeNull();

  await renderApp('accounts', '/more');
  await screen.findByText('Books');
  expect(screen.queryByRole('tab', { name: 'Results' })).toBeNull();
});
