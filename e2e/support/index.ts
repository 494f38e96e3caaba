import { test as base, expect, type Page } from '@playwright/test';
import axe from 'axe-core';
import { Lab, PASSWORD } from './lab';
import { Network } from './network';

export { expect, PASSWORD };

let fileOnServer = '';

export const test = base.extend<{ network: Network }, { lab: Lab }>({
  lab: [
    async ({}, use) => {
      const lab = new Lab();
      await lab.reset();
      fileOnServer = '';
      await use(lab);
      await lab.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  // Each file starts from the seed. Its tests share the data, unless one calls `lab.reset()`.
  async baseURL({ lab }, use, { file }) {
    if (fileOnServer !== '' && fileOnServer !== file) await lab.reset();
    fileOnServer = file;
    await use(lab.url);
  },

  // Every test fails on a request to another host, a page error or a breach of the content policy.
  async context({ context, lab }, use) {
    const faults: string[] = [];
    context.on('request', (request) => {
      const { protocol, origin, href } = new URL(request.url());
      if (protocol !== 'data:' && origin !== lab.url) faults.push(`Asked another host: ${href}`);
    });
    context.on('weberror', (event) => faults.push(`Page error: ${event.error().stack}`));
    await context.exposeFunction('reportFault', (fault: string) => faults.push(fault));
    await context.addInitScript(`addEventListener('securitypolicyviolation', (event) =>
      reportFault('Content policy: ' + event.violatedDirective + ' ' + event.blockedURI))`);
    await use(context);
    expect(faults).toEqual([]);
  },

  network: ({ context }, use) => use(new Network(context)),
});

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export async function submitSignIn(
  page: Page,
  username: string,
  orgCode = 'DEMO',
  password = PASSWORD,
) {
  await page.getByLabel('Org code').fill(orgCode);
  await page.getByLabel('Username').fill(username);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Ends on the Dashboard. The session survives `page.goto('/app/…')`. */
export async function signIn(page: Page, username: string, orgCode = 'DEMO') {
  if (!page.url().includes('/sign-in')) await page.goto('/app/');
  await submitSignIn(page, username, orgCode);
  await expect(page.getByRole('tab', { name: 'More' })).toBeVisible();
}

export async function signOut(page: Page) {
  await page.goto('/app/more');
  await page.getByRole('button', { name: /^Sign out/ }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /sign out/i })
    .click();
  await expect(page.getByLabel('Org code')).toBeVisible();
}

/** Checks the page as it is now against WCAG 2.2 AA. */
export async function expectAccessible(page: Page) {
  await page.evaluate(axe.source);
  const violations = await page.evaluate(async () => {
    const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
    const results = await globalThis.axe.run({ runOnly: tags, preload: false });
    return results.violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
  expect(violations).toEqual([]);
}
