import {
  ApiError,
  createLabApi,
  errorBody,
  type LabApi,
  type SignedIn,
  type Transport,
} from '@pathlab/contract';
import type { Command } from 'commander';
import { isLoopback } from '../loopback';
import { readSignInPassword } from '../secrets';

interface ConnectOptions {
  server: string;
  lab?: string;
  user?: string;
  yes?: boolean;
}

const TIMEOUT_MS = 120_000;

export function serverAddress(typed: string): string {
  const url = URL.parse(typed);
  if (!url || !['http:', 'https:'].includes(url.protocol)) {
    throw new Error(`The server's address must start with https://, and "${typed}" does not.`);
  }
  if (url.protocol === 'http:' && !isLoopback(url.hostname)) {
    throw new Error(
      `Plain HTTP would send your password to ${url.host} unencrypted. Use https://.`,
    );
  }
  return url.origin + url.pathname.replace(/\/$/, '');
}

/** Repeats a request that the server met with a question, this time with the yes. */
const agreeing =
  (send: Transport): Transport =>
  async (url, init) => {
    const response = await send(url, init);
    if (response.status !== 422) return response;
    const { confirm } = errorBody.parse(await response.clone().json());
    if (!confirm) return response;
    const body = JSON.stringify({ ...JSON.parse(String(init.body)), confirm });
    return send(url, { ...init, body });
  };

function explain(error: ApiError, server: string, fault?: Error & { code?: string }): string {
  if (error.code === 'needs_confirmation') return `${error.message}\nTo go on, add --yes.`;
  if (error.code === 'invalid_request' && error.body.field) {
    return `${error.body.field}: ${error.message}`;
  }
  if (error.code !== 'unreachable') return error.message;
  const advice = /SELF_SIGNED|UNABLE_TO/.test(fault?.code ?? '')
    ? " If your own authority signed its certificate, name that authority's file in NODE_EXTRA_CA_CERTS."
    : '';
  return `No PathLab server answered at ${server} (${fault?.message || fault?.code || 'the reply was from something else'}).${advice}`;
}

/** Signs in, does the work and signs out, so that no token is left on the disk or the server. */
export async function asAdmin(
  command: Command,
  work: (api: LabApi, me: SignedIn) => Promise<void>,
): Promise<void> {
  const { server, lab, user, yes } = command.optsWithGlobals<ConnectOptions>();
  if (!lab || !user) throw new Error('Give --lab and --user, or set PATHLAB_LAB and PATHLAB_USER.');
  let fault: Error | undefined;
  // A redirect could carry the password off to plain HTTP.
  const send: Transport = (url, init) =>
    fetch(url, { ...init, redirect: 'error' }).catch((error: Error) => {
      fault = error.cause as Error | undefined;
      throw error;
    });
  const settings = {
    baseUrl: serverAddress(server),
    transport: yes ? agreeing(send) : send,
    timeoutMs: TIMEOUT_MS,
  };
  const body = { orgCode: lab, username: user, password: await readSignInPassword(user) };
  try {
    const me = await createLabApi(settings).desktopLogin({ body });
    const api = createLabApi({ ...settings, token: me.token });
    // The work may itself have ended this session, by deactivating the login.
    await work(api, me).finally(() => api.logout({ body: {} }).catch(() => undefined));
  } catch (error) {
    throw error instanceof ApiError ? new Error(explain(error, settings.baseUrl, fault)) : error;
  }
}
