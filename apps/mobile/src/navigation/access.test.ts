import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { SCREENS, TABS } from './access';

const PUBLIC = ['+not-found', 'privacy', 'sign-in'];

test('every route file is either public or listed with who may open it', () => {
  const files = readdirSync(join(__dirname, '../app'), { recursive: true })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replace('.tsx', ''));
  const listed = [
    ...Object.keys(SCREENS).filter((name) => name !== '(tabs)'),
    ...TABS.map(({ name }) => `(tabs)/${name}`),
  ];
  expect(files.sort()).toEqual([...PUBLIC, ...listed].sort());
});
