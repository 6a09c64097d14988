import type { Http } from '@/adapters/http';
import { createServices, type Services } from '@/store/services';
import { createFakeHttp } from '@test/fakes/adapters/fake_http';
import type { FakeServiceAdapters } from '@test/fakes/adapters/fake_service_adapters';
import type { InMemoryServer } from '@test/fakes/server/in_memory_server';

export interface SignInServer extends Http {
  getLastCode(email: string): string | Promise<string>;
}

/** The app's services on fake adapters, connected to `server`. It does not depend on Jest. */
export class SimulatedDevice<
  Adapters extends FakeServiceAdapters = FakeServiceAdapters,
  Server extends SignInServer = InMemoryServer,
> {
  services: Services;

  constructor(
    readonly adapters: Adapters,
    readonly server: Server,
  ) {
    adapters.http = createFakeHttp(adapters.network, server);
    this.services = createServices(adapters);
  }

  /** Resolves after the sync that follows the start. */
  async start(): Promise<void> {
    await this.services.start();
    await this.services.sync.waitUntilIdle();
  }

  /** Replaces `services` with a new instance on the same storage. */
  async restart(): Promise<void> {
    this.services.stop();
    await this.services.sync.waitUntilIdle();
    this.services = createServices(this.adapters);
    await this.start();
  }

  async signIn(email: string): Promise<void> {
    await this.services.auth.requestCode(email);
    await this.services.auth.verifyCode(email, await this.server.getLastCode(email));
    await this.services.sync.syncNow();
  }

  setOnline(isOnline: boolean): void {
    this.adapters.network.setOnline(isOnline);
  }
}
