export * from './auth';
export * from './client';
export * from './endpoint';
export * from './endpoints';
export * from './errors';
export * as fields from './fields';
export { LIMITS } from './fields';
