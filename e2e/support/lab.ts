import { createLabApi } from '@pathlab/contract';
import { cp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { serve, type RunningServer } from './server';

export const PASSWORD = 'demo-pass';

/** A worker's own server. DEMO has its month of bills, and OTHER has none. */
export class Lab {
  url = '';
  private server?: RunningServer;
  private readonly folder = join(process.env.E2E_FOLDER!, String(process.pid));

  /** Starts again from the seed, at the same address. */
  async reset() {
    await this.stop();
    await cp(join(process.env.E2E_FOLDER!, 'seed'), this.folder, { recursive: true });
    this.server = await serve(this.folder, this.url ? new URL(this.url).port : '0');
    this.url = this.server.url;
  }

  async stop() {
    await this.server?.stop();
    await rm(this.folder, { recursive: true, force: true });
  }

  /** A client for setting a test up, and for checking what was saved. */
  async signIn(username: string, { orgCode = 'DEMO', desktop = false } = {}) {
    const body = { orgCode, username, password: PASSWORD };
    const login = createLabApi({ baseUrl: this.url })[desktop ? 'desktopLogin' : 'login'];
    const reply = await login({ body });
    const api = createLabApi({ baseUrl: this.url, token: reply.token });
    return { ...reply, api, branchId: reply.user.branchIds[0]! };
  }
}
