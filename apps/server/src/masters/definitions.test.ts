import { expect, test } from 'vitest';
import { billPatient } from '../testing/billing';
import { setUpLabBench } from '../testing/labBench';
import { problemsOf, upload } from './testing/sheets';

const lab = setUpLabBench();
const signInOwner = () => lab.server.signIn('owner', { desktop: true });

test.each([
  ['LIPID,TG,mmol/L', 'LDL works only in mg/dL, and TG is in mmol/L.'],
  ['CREAT,CREAT,µmol/L', 'EGFR works only in mg/dL, and CREAT is in µmol/L.'],
  ['HBA1C,HBA1C,mmol/mol', 'EAG works only in %, and HBA1C is in mmol/mol.'],
  ['LFT,ALB,g/L', 'GLOB needs its inputs in one unit, and they are in g/dL and g/L.'],
])('the unit in %s is refused, since a formula would give a wrong answer', async (row, cause) => {
  const call = upload(await signInOwner(), 'parameters', `test,code,unit\n${row}`);
  expect(await problemsOf(call)).toEqual([[2, 'unit', cause]]);
});

test("a formula accepts its unit's other spellings", async () => {
  const rows = 'test,code,unit\nLIPID,TG,mg%\nLIPID,HDL,MG / DL\nLFT,ALB,gm/dl';
  expect(await upload(await signInOwner(), 'parameters', rows)).toMatchObject({ changed: 3 });
});

test('timings that differ only in the signs between their digits get a tube each', async () => {
  const timings = ['1/2 hour', '12 hour', '1.5 hour', '15 hour'];
  const rows = timings.map((timing, at) => `G${at},Glucose ${at},80,Plasma,${timing}`);
  await upload(await signInOwner(), 'tests', `code,name,price,specimen,timing\n${rows.join('\n')}`);
  const { samples } = await billPatient(lab.desk, ['G0', 'G1', 'G2', 'G3']);
  expect(samples.map(({ timing }) => timing)).toEqual(timings);
});
