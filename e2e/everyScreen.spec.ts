import type { Page } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { expect, expectAccessible, signIn, test } from './support';
import { counter } from './support/billing';
import { demoAddresses, expectLoaded, OVERLAYS, VISITS } from './support/screens';

test.use({ viewport: { width: 360, height: 640 } });

/** Text and controls that cross the window's side, unless in a strip that scrolls sideways. */
const cutOff = (page: Page) =>
  page.locator('body').evaluate((root) => {
    const scrollsSideways = (element: Element | null): boolean =>
      !!element &&
      (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
    return [...root.querySelectorAll('[dir], input, button')]
      .filter((element) => {
        const { left, right } = element.getBoundingClientRect();
        return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
      })
      .map((element) => element.ariaLabel ?? element.textContent);
  });

async function expectSound(page: Page, address: string) {
  for (const colorScheme of ['light', 'dark'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.goto(address);
    await expectLoaded(page);
    const ground = colorScheme === 'dark' ? 'rgb(8, 10, 15)' : 'rgb(244, 246, 251)';
    await expect(page.getByRole('main').last()).toHaveCSS('background-color', ground);
    await expectAccessible(page);
  }
  expect(await cutOff(page)).toEqual([]);
}

test('every route file is visited', () => {
  const files = readdirSync('apps/mobile/src/app', { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', ''));
  const visited = Object.values(VISITS).flatMap((routes) => routes.map((to) => to.split('?')[0]));
  expect(new Set([...visited, 'sign-in'])).toEqual(new Set(files));
});

test('Sign in is accessible and fits a small phone, in light and dark', async ({ page }) => {
  await expectSound(page, '/app/sign-in');
});

for (const [role, routes] of Object.entries(VISITS)) {
  test(`${role}: each screen is accessible and fits a small phone, in light and dark`, async ({
    page,
    lab,
  }) => {
    test.slow();
    const addressOf = await demoAddresses(await lab.signIn('allroles'));
    await signIn(page, role);
    for (const route of routes) {
      await test.step(route, async () => {
        await expectSound(page, addressOf(route));
        // A route that the role may not see would have led to the Dashboard, as an unknown one does.
        const landing = route === '+not-found' ? '/app' : addressOf(route);
        expect(page.url().replace(/\/$/, '')).toBe(lab.url + landing);
        await expect(page.getByText(/^(Not available|Offline)$/)).toHaveCount(0);
      });
    }
  });
}

test('the main sheets and dialogs are accessible and fit a small phone, in light and dark', async ({
  page,
  lab,
}) => {
  test.slow();
  const addressOf = await demoAddresses(await lab.signIn('allroles'));
  await signIn(page, 'allroles');
  for (const [route, buttons] of Object.entries(OVERLAYS)) {
    await page.goto(addressOf(route));
    for (const name of buttons) {
      await test.step(`${route}: ${name}`, async () => {
        await counter(page).button(name).click();
        await expect(page.getByRole('dialog').getByRole('heading').first()).toBeInViewport();
        for (const colorScheme of ['dark', 'light'] as const) {
          await page.emulateMedia({ colorScheme });
          await expectAccessible(page);
        }
        expect(await cutOff(page)).toEqual([]);
        await page.keyboard.press('Escape');
        await expect(page.getByRole('dialog', { includeHidden: true })).toHaveCount(0);
      });
    }
  }
});
