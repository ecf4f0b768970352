import assert from 'node:assert';
import { mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';

import { startTestServer } from '../../server/testing/testServer';
import { sqlite } from '../support/sqliteInNode';
import { Timeline } from '../support/timeline';
import { untilAppsWait } from '../support/world';
import { checkNothingLost, checkPhone, checkScreens, checkServer } from './checks';
import { Dice } from './dice';
import { Network } from './network';
import { Run, type Sabotage } from './run';
import { User } from './user';

const STEPS = 40;
const HOUR = 3_600_000;

class Simulation {
  private readonly network: Network;
  private readonly users: User[];

  private readonly events: [number, [string, (user: User) => unknown]][] = [
    [16, ['adds a firearm', (user) => user.addFirearm()]],
    [11, ['adds a purchase', (user) => user.addPurchase()]],
    [20, ['edits', (user) => user.edit()]],
    [14, ['uses a stale form', (user) => user.useStaleForm()]],
    [8, ['deletes', (user) => user.delete()]],
    [3, ['edits the profile', (user) => user.editProfile()]],
    [8, ['looks for a flag', (user) => user.resolveFlag()]],
    [2, ['checks the totals', (user) => checkScreens(this.run, user)]],
    [4, ['comes to the foreground', (user) => user.phone.foreground()]],
    [3, ['loses its signal', (user) => this.network.cutOff(user.number)]],
    [5, ['waits', () => this.run.world.pass(this.run.dice.between(1000, 16_000), untilAppsWait)]],
    [5, ['lets a delayed message arrive', () => this.network.releaseDelayed()]],
    [1, ['sleeps until its token expires', () => this.run.world.time.sleep(HOUR)]],
    [3, ['gets a wrong clock', ({ phone }) => (phone.clockError = this.run.dice.pick([-72, -1, 1, 72]) * HOUR)]],
    [2, ['restarts', ({ phone }) => phone.launch()]],
    [3, ['is killed while it syncs', (user) => this.killMidSync(user)]],
    [1.5, ['has its session ended', ({ phone }) => phone.endSessionOnServer()]],
    [1, ['signs out', (user) => user.signOut()]],
  ];

  constructor(
    private readonly run: Run,
    sabotage?: Sabotage,
  ) {
    this.network = new Network(run, sabotage);
    this.users = Array.from({ length: run.dice.between(2, 3) }, (_, number) => {
      const phone = run.world.addPhone();
      phone.connection = this.network.connectionOf(number);
      return new User(run, phone, number);
    });
  }

  async play() {
    const { dice, owners, trace } = this.run;
    for (const user of this.users) {
      await user.phone.launch();
      await user.signIn(user.number < 2 ? owners[0] : dice.pick(owners));
    }
    await this.stockSafe();
    this.network.turnBad();
    for (let step = 0; step < STEPS; step++) {
      const user = dice.pick(this.users);
      if (!user.owner) await this.signIn(user, dice.pick(owners));
      const [name, happen] = dice.weighted(this.events);
      trace.push(`phone ${user.number} ${name}`);
      await happen(user);
      // Few enough that the next event usually meets a sync half done.
      await this.carryRequests(dice.between(0, 6));
    }
    await this.heal();
  }

  /** Phones can only conflict over records that they share. */
  private async stockSafe() {
    const [first, second] = this.users;
    await this.run.world.settle();
    await first.addFirearm();
    await first.addFirearm();
    await first.addPurchase();
    await first.addPurchase();
    await this.run.world.settle();
    await this.sync(second);
  }

  private async signIn(user: User, owner: string) {
    this.run.trace.push(`phone ${user.number} signs in as ${owner}`);
    await user.signIn(owner);
  }

  private async carryRequests(count: number, only?: User) {
    await untilAppsWait();
    for (let left = count; left > 0 && (await this.run.world.step(only?.phone)); left--);
  }

  private async killMidSync(user: User) {
    const { phone } = user;
    let statementsLeft = this.run.dice.between(1, 20);
    phone.beforeStatement = () => void (--statementsLeft === 0 && phone.kill());
    phone.foreground();
    await this.carryRequests(4, user);
    phone.beforeStatement = () => {};
    await phone.launch();
  }

  private async heal() {
    const { world, model, owners, trace } = this.run;
    trace.push('the network heals');
    await this.network.heal();
    await world.pass(60_000);
    for (const { phone, number } of this.users.filter(({ owner }) => owner)) {
      const { unsentCount, flagged } = await phone.shows.overview();
      assert(unsentCount === 0 || flagged.length > 0, `phone ${number} did not retry by itself`);
    }
    await this.converge();

    for (const user of this.users) {
      const hidden = model.unaccounted().find(({ phone, owner }) => phone === user.number && owner !== user.owner);
      if (!hidden) continue;
      await user.phone.endSessionOnServer();
      await this.sync(user);
      await this.signIn(user, hidden.owner);
      await this.converge();
    }

    checkNothingLost(this.run);
    world.time.sleep(HOUR);
    for (const owner of owners.filter((each) => model.saves.some((save) => save.owner === each))) {
      await checkServer(this.run, await world.server.signIn(owner));
    }
  }

  private async converge() {
    for (const user of this.users) await this.drain(user);
    for (const user of this.users) {
      await this.sync(user);
      await checkPhone(this.run, user);
    }
  }

  /** Only a flag, and what waits for it, may keep a queue from emptying. */
  private async drain(user: User) {
    await this.sync(user);
    if (!user.owner) await this.signIn(user, this.run.owners[0]);
    await this.run.world.settle();
    for (let flags = 0; await user.resolveFlag(); flags++) {
      assert(flags < STEPS, 'a flag cannot be resolved');
      await this.run.world.settle();
    }
    assert((await user.phone.shows.overview()).unsentCount === 0, `the queue of phone ${user.number} does not drain`);
    await user.readNotices();
  }

  private sync({ phone }: User) {
    phone.foreground();
    return this.run.world.settle();
  }
}

/** Plays each seed on one server and gives its trace. Rejects at the first seed that fails. */
export async function simulate(seeds: number[], sabotage?: Sabotage): Promise<string[][]> {
  let time = new Timeline();
  const DATA_DIR = mkdtempSync(join(sqlite.directory, 'server-'));
  const server = await startTestServer({ now: () => time.now(), env: { DATA_DIR } });
  const { random } = Math;
  const traces: string[][] = [];
  try {
    for (const seed of seeds) {
      time = new Timeline();
      const run = new Run(seed, server, time);
      // The backoff's jitter.
      Math.random = new Dice(-seed).fraction;
      try {
        await new Simulation(run, sabotage).play();
      } catch (cause) {
        const history = seeds.length === 1 ? run.trace.join('\n') : `Set SIMULATION_SEED=${seed} to see each step.`;
        throw new Error(`Seed ${seed}: ${(cause as Error).message}\n${history}`, { cause });
      } finally {
        run.world.close();
      }
      traces.push(run.trace);
    }
  } finally {
    Math.random = random;
    await server.close();
    rmSync(DATA_DIR, { recursive: true });
  }
  return traces;
}
