import {
  apiError,
  endpoints,
  errorBody,
  LIMITS,
  writeKey,
  type Endpoint,
  type EndpointName,
} from '@pathlab/contract';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import type { Services } from '../services';
import { dispatch, type CallInput } from './dispatch';

const SIGN_INS_A_MINUTE_PER_ADDRESS = 1200;

const writeHeaders = z.object({ 'idempotency-key': writeKey.optional() });

function validated<T>(schema: z.ZodType<T> | undefined, input: unknown): T | undefined {
  const result = schema?.safeParse(input);
  const issue = result?.error?.issues[0];
  if (issue) throw apiError('invalid_request', issue.message, issue.path.join('.') || undefined);
  return result?.data;
}

/** `?clientId=` means the same as leaving it out. */
const withoutBlanks = (query: unknown): unknown =>
  Object.fromEntries(Object.entries(query as object).filter(([, value]) => value !== ''));

function readInput(endpoint: Endpoint, request: FastifyRequest): CallInput {
  const params = endpoint.params?.safeParse(request.params);
  if (params?.error) throw apiError('not_found', 'No such record.');
  return {
    params: params?.data,
    query: validated(endpoint.query, withoutBlanks(request.query)),
    body: validated(endpoint.body, request.body ?? {}),
  } as CallInput;
}

const isKeyed = ({ method, access }: Endpoint): boolean => method !== 'GET' && access !== 'public';

function describe(name: string, endpoint: Endpoint): FastifySchema {
  const { access, params, query, body, reply } = endpoint;
  const file = z.string().meta({ format: 'binary' });
  return {
    operationId: name,
    summary: endpoint.summary,
    tags: endpoint.path.split('/').slice(1, 2),
    ...(typeof access !== 'string' && { description: `Needs: ${access.join(' or ')}.` }),
    security: access === 'public' ? [] : [{ bearer: [] }],
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(body && { body }),
    ...(isKeyed(endpoint) && { headers: writeHeaders }),
    ...(reply === 'file' && { produces: ['application/octet-stream'] }),
    response: { 200: reply === 'file' ? file : reply, default: errorBody },
  };
}

export function registerRoutes(app: FastifyInstance, services: Services): void {
  // Fastify gets the schemas only to describe them: `dispatch` validates, after authenticating.
  app.setValidatorCompiler(() => () => true);
  app.setSerializerCompiler(() => (value) => JSON.stringify(value));

  for (const [name, endpoint] of Object.entries(endpoints) as [EndpointName, Endpoint][]) {
    const signIn = endpoint.access === 'public' && endpoint.method === 'POST';
    app.route({
      method: endpoint.method,
      url: endpoint.path,
      schema: describe(name, endpoint),
      bodyLimit: endpoint.upload ? LIMITS.uploadBytes : LIMITS.bodyBytes,
      config: signIn
        ? { rateLimit: { max: SIGN_INS_A_MINUTE_PER_ADDRESS, keyGenerator: ({ ip }) => ip } }
        : {},
      async handler(request, reply) {
        const answer = await dispatch(services, {
          name,
          token: /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '',
          writeKey: validated(writeHeaders, request.headers)?.['idempotency-key'],
          readInput: () => readInput(endpoint, request),
        });
        reply.header('cache-control', 'no-store');
        if (typeof answer === 'string') return reply.type('application/json').send(answer);
        const bytes = await answer.render();
        return reply
          .type(answer.contentType)
          .headers(answer.headers ?? {})
          .header(
            'content-disposition',
            `attachment; filename="${answer.fileName.replace(/[^\w.-]+/g, '-')}"`,
          )
          .send(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
      },
    });
  }
}
