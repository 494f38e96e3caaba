import type { DownloadedFile, Endpoint, ReplyOf, RequestOf } from './endpoint';
import { endpoints, type EndpointName, type Endpoints } from './endpoints';
import { ApiError, apiError, errorBody } from './errors';

export type ApiRequest<Name extends EndpointName> = RequestOf<Endpoints[Name]>;
export type ApiReply<Name extends EndpointName> = ReplyOf<Endpoints[Name]>;

export interface CallOptions {
  /** Sent as Idempotency-Key, so that a repeat of the write does nothing new. */
  writeKey?: string;
}

/** One method for each endpoint. Every failure is an ApiError. */
export type LabApi = {
  [Name in EndpointName]: (
    request: ApiRequest<Name>,
    options?: CallOptions,
  ) => Promise<ApiReply<Name>>;
};

export type Transport = (url: string, init: RequestInit) => Promise<Response>;

export interface ClientSettings {
  baseUrl: string;
  token?: string;
  transport?: Transport;
  timeoutMs?: number;
}

interface AnyRequest {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: unknown;
}

const TIMEOUT_MS = 15_000;

function pathOf(endpoint: Endpoint, { params = {}, query = {} }: AnyRequest): string {
  const path = endpoint.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
  const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null);
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)]));
  return given.length === 0 ? path : `${path}?${search.toString()}`;
}

async function readFile(response: Response): Promise<DownloadedFile> {
  const { headers } = response;
  const fileName = /filename="(.+)"/.exec(headers.get('content-disposition') ?? '')?.[1];
  if (fileName === undefined) throw new Error('The reply is not a file from our server');
  return { bytes: new Uint8Array(await response.arrayBuffer()), fileName, headers };
}

async function call(
  { baseUrl, token, transport = fetch, timeoutMs = TIMEOUT_MS }: ClientSettings,
  endpoint: Endpoint,
  request: AnyRequest,
  { writeKey }: CallOptions = {},
): Promise<unknown> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeoutMs);
  try {
    const response = await transport(baseUrl + pathOf(endpoint, request), {
      method: endpoint.method,
      signal: abort.signal,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(writeKey && { 'idempotency-key': writeKey }),
        ...(endpoint.body && { 'content-type': 'application/json' }),
      },
      body: endpoint.body && JSON.stringify(request.body),
    });
    if (!response.ok) throw new ApiError(response.status, errorBody.parse(await response.json()));
    return await (endpoint.reply === 'file' ? readFile(response) : response.json());
  } catch (error) {
    if (error instanceof ApiError) throw error;
    // A reply that is not ours, such as a Wi-Fi sign-in page, counts as no reply.
    throw abort.signal.aborted
      ? apiError('timeout', 'The server took too long to answer.')
      : apiError('unreachable', 'The server cannot be reached.');
  } finally {
    clearTimeout(timer);
  }
}

export const createLabApi = (settings: ClientSettings): LabApi =>
  Object.fromEntries(
    Object.entries(endpoints).map(([name, endpoint]) => [
      name,
      (request: AnyRequest, options?: CallOptions) => call(settings, endpoint, request, options),
    ]),
  ) as unknown as LabApi;
