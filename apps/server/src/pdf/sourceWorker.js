// The worker's entry in a checkout, where a new thread cannot load TypeScript by itself.
import { register } from 'tsx/esm/api';

register();

export default (await import('./worker')).default;
