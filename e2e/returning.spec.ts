import { verifiedBill } from '../apps/server/src/testing/reports';
import { expect, signIn, test } from './support';

test('a list under another screen is out of reach, and keeps its place', async ({ page }) => {
  await signIn(page, 'frontdesk');
  await page.getByRole('tab', { name: 'Billing' }).click();
  const billNumber = /MN[-/][\d/-]+/;
  const rows = page.getByRole('button', { name: billNumber });
  await rows.first().hover();
  await page.mouse.wheel(0, 900);
  await expect(page.getByRole('checkbox', { name: 'Date' })).not.toBeInViewport();
  const row = page.getByRole('button', {
    name: (await rows.last().innerText()).match(billNumber)[0],
  });
  await row.scrollIntoViewIfNeeded();
  const place = await row.boundingBox();
  await row.click();

  await expect(page.getByTestId('headline')).toBeVisible();
  const search = page.getByLabel('Search name, phone or bill number');
  await search.evaluate((field) => field.focus());
  await expect(search).not.toBeFocused();

  await page.goBack();
  await expect.poll(() => row.boundingBox()).toEqual(place);
});

test("a report that is opened again shows its own page, and never another's", async ({
  page,
  lab,
}) => {
  const staff = await lab.signIn('allroles');
  const names = ['Zarina Quadri', 'Yamini Oberoi'];
  for (const name of names) {
    await verifiedBill(
      staff,
      'TSH',
      { TSH: '2.71' },
      { patient: { name, ageYears: 52, sex: 'F' } },
    );
  }
  await signIn(page, 'frontdesk');
  await page.getByRole('tab', { name: 'Reports' }).click();
  const firstPictureOf = async (name) => {
    await page.getByRole('button', { name }).click();
    const picture = await page.waitForFunction(() => document.querySelector('canvas')?.toDataURL());
    await page.goBack();
    await expect(page.locator('canvas')).toHaveCount(0);
    return picture.jsonValue();
  };

  const drawn = [await firstPictureOf(names[0]), await firstPictureOf(names[1])];
  expect(drawn[0]).not.toBe(drawn[1]);
  expect(await firstPictureOf(names[0])).toBe(drawn[0]);
  expect(await firstPictureOf(names[1])).toBe(drawn[1]);
});
