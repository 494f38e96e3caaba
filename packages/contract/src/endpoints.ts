import { authEndpoints } from './auth';

/** The whole API. The server's routes, the client and OpenAPI are all made from this table. */
export const endpoints = {
  ...authEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;
