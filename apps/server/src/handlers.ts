import { authHandlers } from './auth/handlers';
import { booksHandlers } from './books/handlers';
import { dashboardHandlers } from './dashboard/handlers';
import type { Handlers } from './http/handler';
import { supplierHandlers } from './suppliers/handlers';

export const handlers: Handlers = {
  ...authHandlers,
  ...dashboardHandlers,
  ...supplierHandlers,
  ...booksHandlers,
};
