import { tsImport } from 'tsx/esm/api';

/** Jest's global setup: seeds once the database that every fake lab is copied from. */
export default async function prepareLab() {
  const { prepareTemplate } = await tsImport('@pathlab/server/testing', import.meta.url);
  globalThis.removeLabTemplate = await prepareTemplate();
}
