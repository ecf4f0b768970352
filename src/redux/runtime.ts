import { Mutex } from 'async-mutex';

import type { Network } from '../utils/api/http';
import type { Session } from '../utils/api/session';
import type { Device } from '../utils/device/types';
import type { Database } from '../utils/offline/database';
import type { Ledger } from '../utils/offline/ledger';
import type { SyncLoop } from '../utils/offline/syncLoop';

/** Everything outside the app, handed in so that a test can run several devices side by side. */
export interface Services {
  device: Device;
  network: Network;
  openDatabase(): Promise<Database>;
}

/** The parts that work for the signed-in owner. They are made at sign-in and never serve another owner. */
export interface ActiveOwner {
  email: string;
  ledger: Ledger;
  session: Session;
  sync: SyncLoop;
}

/** What thunks work with beside the store: the live objects that do not belong in its state. */
export class Runtime {
  readonly device: Device;
  readonly network: Network;
  /** Signing in and out touch the keychain and the database in several steps, which must not interleave. */
  readonly accountChange = new Mutex();
  active: ActiveOwner | null = null;
  private opened: Database | null = null;

  constructor(private readonly services: Services) {
    this.device = services.device;
    this.network = services.network;
  }

  get owner(): ActiveOwner {
    if (!this.active) throw new Error('Nobody is signed in.');
    return this.active;
  }

  async database(): Promise<Database> {
    return (this.opened ??= await this.services.openDatabase());
  }
}
