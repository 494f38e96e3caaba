import { authHandlers } from './auth/handlers';
import type { Handlers } from './http/handler';

export const handlers: Handlers = {
  ...authHandlers,
};
