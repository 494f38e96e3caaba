import { paise, type ItemKind, type TestDefinition } from '@pathlab/domain';
import type { Tx } from '../../db/database';
import { catalogItems, itemTests } from '../../db/schema';
import { newId } from '../../db/schema/columns';
import { saveTestDefinitions } from '../../results/testDefinitions';
import { BIOCHEMISTRY } from './biochemistry';
import { HAEMATOLOGY } from './haematology';
import { MICROSCOPY } from './microscopy';
import { SEROLOGY } from './serology';

const TESTS = [...HAEMATOLOGY, ...BIOCHEMISTRY, ...SEROLOGY, ...MICROSCOPY];

const GROUPS: [kind: ItemKind, code: string, name: string, rupees: number, tests: string][] = [
  ['panel', 'KFT', 'Kidney Function Test (KFT)', 750, 'UREA CREAT URIC ELECTROLYTES'],
  ['panel', 'THYROID', 'Thyroid Profile (T3, T4, TSH)', 550, 'T3 T4 TSH'],
  ['panel', 'DIABETES', 'Diabetes Profile', 550, 'FBS PPBS HBA1C'],
  ['panel', 'VIRAL', 'Viral Markers', 1200, 'HBSAG HCV HIV'],
  ['package', 'BASIC', 'Basic Health Check', 999, 'CBC FBS LIPID URINE'],
  ['package', 'FEVER', 'Fever Package', 1499, 'CBC ESR MALARIA WIDAL DENGUE URINE'],
  [
    'package',
    'ANTENATAL',
    'Antenatal Package',
    1599,
    'CBC BLOODGROUP RBS TSH HBSAG HIV VDRL URINE',
  ],
  [
    'package',
    'FULLBODY',
    'Full Body Check',
    2999,
    'CBC FBS HBA1C LIPID LFT UREA CREAT URIC TSH B12 VITD URINE',
  ],
];

const ITEMS = [
  ...TESTS.map((test) => ({ ...test, kind: 'test' as const, testCodes: [test.code] })),
  ...GROUPS.map(([kind, code, name, rupees, tests]) => ({
    kind,
    code,
    name,
    rupees,
    testCodes: tests.split(' '),
    definition: null,
  })),
];

/** Adds the starter items whose codes the lab lacks, and gives those codes. Changes nothing else. */
export async function installStarterCatalog(tx: Tx): Promise<string[]> {
  const existing = await tx.select().from(catalogItems);
  const known = new Map<string, { id: string; kind: ItemKind }>(
    existing.map((item) => [item.code, item]),
  );
  const added: string[] = [];
  const definitions = new Map<string, TestDefinition>();
  for (const { code, name, kind, rupees, testCodes, definition } of ITEMS) {
    // The lab may use one of a group's codes for a panel of its own.
    const clashes = testCodes.some((test) => (known.get(test)?.kind ?? 'test') !== 'test');
    if (known.has(code) || clashes) continue;
    const id = newId();
    known.set(code, { id, kind });
    await tx
      .insert(catalogItems)
      .values({ id, code, name, kind, walkinPrice: paise(rupees * 100) });
    const members = testCodes.flatMap((test) => known.get(test) ?? []);
    await tx
      .insert(itemTests)
      .values(members.map((test, position) => ({ itemId: id, testId: test.id, position })));
    if (definition) definitions.set(id, definition);
    added.push(code);
  }
  await saveTestDefinitions(tx, definitions);
  return added;
}
