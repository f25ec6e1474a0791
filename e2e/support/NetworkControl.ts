import type { Page, Route, WebSocketRoute } from '@playwright/test';

import { API_URL, APP_URL } from './environment';

type RestoreRoute = () => Promise<void>;

/** Intercepts the traffic between the app and the API. */
export class NetworkControl {
  private isServerReachable = true;
  private isSocketBlocked = false;
  private readonly sockets: WebSocketRoute[] = [];

  constructor(private readonly page: Page) {}

  async installRoutes(): Promise<void> {
    await this.page.route(`${API_URL}/**`, (route) =>
      this.isServerReachable ? route.continue() : route.abort(),
    );
    await this.page.routeWebSocket(/\/live$/, (socket) => {
      if (!this.isServerReachable || this.isSocketBlocked) return socket.close();
      socket.connectToServer();
      this.sockets.push(socket);
    });
    // Metro's sockets stay unconnected, so that saving a file does not reload the page.
    await this.page.routeWebSocket(
      (url) => url.host === new URL(APP_URL).host,
      () => undefined,
    );
  }

  async setServerReachable(isReachable: boolean): Promise<void> {
    this.isServerReachable = isReachable;
    if (!isReachable) await this.closeSockets();
  }

  async blockSocket(): Promise<void> {
    this.isSocketBlocked = true;
    await this.closeSockets();
  }

  /** Leaves requests to `path` without a response, for a loading state. */
  holdRequests(path: string | RegExp): Promise<RestoreRoute> {
    return this.overrideRoute(path, () => undefined);
  }

  /** Responds to `path` with status 500, for an error state. */
  failRequests(path: string | RegExp): Promise<RestoreRoute> {
    return this.stubRequests(path, { code: 'internal_error', message: 'Stubbed failure' }, 500);
  }

  stubRequests(path: string | RegExp, json: unknown, status = 200): Promise<RestoreRoute> {
    return this.overrideRoute(path, (route) => route.fulfill({ status, json }));
  }

  private async overrideRoute(
    path: string | RegExp,
    handler: (route: Route) => unknown,
  ): Promise<RestoreRoute> {
    const matchesUrl = ({ origin, pathname }: URL) =>
      origin === API_URL && (typeof path === 'string' ? pathname === path : path.test(pathname));
    await this.page.route(matchesUrl, handler);
    return () => this.page.unroute(matchesUrl, handler);
  }

  private async closeSockets(): Promise<void> {
    await Promise.all(this.sockets.splice(0).map((socket) => socket.close()));
  }
}
