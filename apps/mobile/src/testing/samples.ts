import { billPatient } from '../../../server/src/testing/billing';
import { lab, screen, within } from './app';

export { enterResults, fillSample, verifySample } from '../../../server/src/testing/results';

/** Bills tests that share one tube. */
export async function billTube(codes, body = {}) {
  const bill = await billPatient(await lab.signIn('frontdesk'), codes, body);
  const staff = await lab.signIn('allroles');
  const [tube] = bill.samples;
  return {
    ...tube,
    bill,
    staff,
    url: `/samples/${tube.id}`,
    /** What the server holds, by parameter code. */
    async saved() {
      const { tests } = await staff.api.getSample({ params: { id: tube.id } });
      const parameters = tests.flatMap((test) => test.parameters);
      return Object.fromEntries(parameters.map(({ code, result }) => [code, result]));
    },
  };
}

export const row = (code) => within(screen.getByTestId(`row-${code}`));
