import type { LabApi } from '@pathlab/contract';

/** Changes the record at `path` as a colleague would, so that a save on the old version gets 409. */
export async function editAsColleague(api: LabApi, path: string): Promise<void> {
  const [, kind, id = ''] = path.split('/');
  const params = { id };
  if (kind === 'bills') {
    const { version, items } = await api.getBill({ params });
    const itemIds = items.map(({ itemId }) => itemId);
    await api.editBill({ params, body: { version, itemIds, referrer: `Dr. Rival ${version}` } });
  } else if (kind === 'samples') {
    const { version, tests } = await api.getSample({ params });
    const open = tests
      .flatMap((test) => test.parameters)
      .filter((one) => !one.calculated && !one.result?.verifiedAt && one.result?.value !== '12');
    const values = open.slice(0, 1).map((one) => ({ parameterId: one.id, value: '12' }));
    await api.saveResults({ params, body: { version, values } });
  } else {
    throw new Error(`There is no standard competing edit for ${path}; pass one to forceConflict.`);
  }
}
