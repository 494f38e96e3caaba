import type { BrowserContext, Route } from '@playwright/test';

/** Faults on the API's requests alone, so that the page can still be reloaded, as an app restarts. */
export class Network {
  private fault?: (route: Route) => unknown;
  private routed = false;

  constructor(private readonly context: BrowserContext) {}

  private async set(fault: (route: Route) => unknown) {
    this.fault = fault;
    if (this.routed) return;
    this.routed = true;
    await this.context.route(
      (url) => !url.pathname.startsWith('/app'),
      (route) => (this.fault ? this.fault(route) : route.fallback()),
    );
  }

  goOffline() {
    return this.set((route) => route.abort('internetdisconnected'));
  }

  /** The app notices within five seconds. */
  goOnline() {
    this.fault = undefined;
  }

  /** Requests for a matching URL are never answered. */
  stall(pattern: RegExp) {
    return this.set((route) => pattern.test(route.request().url()) || route.fallback());
  }

  /** The next write to succeed loses its reply, and the line then stays down. */
  loseNextReply() {
    return this.set(async (route) => {
      if (route.request().method() === 'GET') return route.fallback();
      const response = await route.fetch();
      if (!response.ok()) return route.fulfill({ response });
      await this.goOffline();
      return route.abort('connectionreset');
    });
  }
}
