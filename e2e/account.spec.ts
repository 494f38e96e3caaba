import { expect, expectAccessible, signIn, submitSignIn, test } from './support';

test('a lab whose add-on is off is told so, and no data loads', async ({ page }) => {
  const asked = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  await page.goto('/app/billing');
  await submitSignIn(page, 'owner', 'NOADDON');
  await expect(page.getByText('Mobile add-on not active for this lab')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  expect(asked.filter((path) => !path.startsWith('/app'))).toEqual(['/auth/login']);
  await expectAccessible(page);
});

test('a session survives a reload, and a route that the role lacks stays shut', async ({
  page,
}) => {
  await signIn(page, 'technician');
  await page.goto('/app/settings');
  await expect(page.getByText('Signed in as technician')).toBeVisible();
  await expectAccessible(page);
  await page.goto('/app/books');
  await expect(page).toHaveURL(/\/app\/?$/);
  await expect(page.getByRole('tab', { name: 'Billing' })).toHaveCount(0);
});
