import { expect, test } from 'vitest';
import { billPatient } from '../testing/billing';
import { setUpLabBench } from '../testing/labBench';
import { fillSample, parameterOf, verifySample } from '../testing/results';

const lab = setUpLabBench();
const ROUNDS = 10;

const winners = async (...attempts: Promise<unknown>[]) =>
  (await Promise.allSettled(attempts)).map(({ status }) => status === 'fulfilled');

test('of a save and a verification at the same moment, exactly one goes through', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const sample = await fillSample(lab.technician, await lab.draw(['TSH']), { TSH: '2' });
    const { id, version } = sample;
    const values = [{ parameterId: parameterOf(sample, 'TSH').id, value: '20' }];
    const [saved, verified] = await winners(
      lab.technician.api.saveResults({ params: { id }, body: { version, values } }),
      lab.pathologist.api.verifyResults({ params: { id }, body: { version } }),
    );
    const { result } = parameterOf(await lab.reload(sample), 'TSH');
    expect([saved, result?.value, Boolean(result?.verifiedAt)]).toEqual(
      verified ? [false, '2', true] : [true, '20', false],
    );
  }
});

test('tubes of one bill verified at the same moment leave it verified', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const bill = await billPatient(lab.desk, ['TSH', 'ESR', 'FBS']);
    await Promise.all(bill.samples.map((sample) => fillSample(lab.technician, sample)));
    await Promise.all(bill.samples.map((sample) => verifySample(lab.pathologist, sample)));
    expect(await lab.reportOf(bill.id)).toMatchObject({ stage: 'verified', revision: 3 });
  }
});

test('a test is either removed or verified, never both', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const sample = await fillSample(lab.technician, await lab.draw(['TSH', 'ESR']));
    const outcomes = await winners(
      lab.editItems(sample.billId, ['ESR'], ['void_results']),
      lab.reload(sample).then(() => verifySample(lab.pathologist, sample)),
    );
    expect(outcomes.filter(Boolean)).toHaveLength(1);
  }
});
