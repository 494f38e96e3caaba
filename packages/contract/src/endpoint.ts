import type { Permission } from '@pathlab/domain';
import type { z } from 'zod';

export interface Endpoint {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH';
  /** A path under /desktop/ refuses a phone's token. */
  path: string;
  summary: string;
  /** A list admits anyone who holds one of its permissions. */
  access: 'public' | 'signedIn' | readonly Permission[];
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Raises the body limit to LIMITS.uploadBytes. */
  upload?: true;
  reply: z.ZodType | 'file';
}

export type EndpointTable = Record<string, Endpoint>;

type Part = 'params' | 'query' | 'body';

/** What a client passes. */
export type RequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.input<E[P]> };
/** What a handler receives, after validation. */
export type ParsedRequestOf<E extends Endpoint> = { [P in Part & keyof E]: z.output<E[P]> };

export interface DownloadedFile {
  bytes: Uint8Array;
  fileName: string;
  headers: Headers;
}

export type ReplyOf<E extends Endpoint> = E['reply'] extends z.ZodType
  ? z.output<E['reply']>
  : DownloadedFile;
