// A worker thread does not inherit the test runner's TypeScript loader.
import { register } from 'tsx/esm/api';

register();
await import('./serverThread.ts');
