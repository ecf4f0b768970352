import assert from 'node:assert';
import { isDeepStrictEqual } from 'node:util';

import { jwtDecode } from 'jwt-decode';

import type { Exchange, WireReply } from '../support/exchange';
import * as fates from '../support/fates';
import { untilAppsWait } from '../support/world';
import { merged } from './model';
import type { Run, Sabotage } from './run';

const isWrite = ({ line }: Exchange) => /^(?!GET)\w+ \/(firearms|purchases|profile)/.test(line);

/** Decides each request's fate, checks what phones send, and tells the model what the server accepted. */
export class Network {
  private faultRate = 0;
  private readonly pageSize: number;
  private readonly delayed: (() => unknown)[] = [];
  private readonly requestByKey = new Map<string, string>();
  private readonly versions = new Map<string, number>();
  private readonly emailByUid = new Map<string, string>();
  /** How many more requests each phone will lose for lack of signal. */
  private outages: number[] = [];

  private readonly faults: Record<string, fates.Fate> = {
    'request lost': fates.offline,
    'reply lost': fates.replyLost,
    'request repeated': fates.repeated,
    'body stalls': fates.bodyStalls,
    'server error': fates.apiError(500, 'INTERNAL'),
    'gateway error after the commit': (exchange) => exchange.serve().then(() => fates.portal(502)(exchange)),
    'rate limit': fates.apiError(429, 'RATE_LIMITED', { 'retry-after': '2' }),
    'captive portal': (exchange) => fates.portal(this.run.dice.pick([200, 302, 401, 403, 404, 511]))(exchange),
    'request delayed': (exchange) => this.delayed.push(() => fates.online(exchange)),
    'request outlasts its timeout': (exchange) => {
      this.delayed.push(() => fates.online(exchange));
      return this.run.world.pass(10_000, untilAppsWait);
    },
    'reply delayed': async (exchange) => {
      const reply = await exchange.serve();
      this.delayed.push(() => exchange.answer(reply));
    },
  };

  constructor(
    private readonly run: Run,
    private readonly sabotage: Sabotage = (fate) => fate,
  ) {
    this.pageSize = run.dice.pick([2, 1000]);
  }

  connectionOf(phone: number): fates.Fate {
    return this.sabotage(fates.inPagesOf(this.pageSize, (exchange) => this.carry(phone, exchange)));
  }

  turnBad() {
    this.faultRate = this.run.dice.pick([0.15, 0.3, 0.5]);
  }

  cutOff(phone: number) {
    this.outages[phone] = this.run.dice.between(2, 10);
  }

  async releaseDelayed() {
    if (this.delayed.length === 0) return;
    const [arrive] = this.delayed.splice(this.run.dice.between(0, this.delayed.length - 1), 1);
    await arrive();
    await untilAppsWait();
  }

  async heal() {
    this.faultRate = 0;
    this.outages = [];
    while (this.delayed.length > 0) await this.releaseDelayed();
  }

  private carry(phone: number, exchange: Exchange) {
    const fault = this.chooseFault(phone, exchange);
    this.run.trace.push(`  phone ${phone} sends ${exchange.line.split('?')[0]}${fault ? `: ${fault}` : ''}`);
    if (isWrite(exchange)) this.checkWrite(phone, exchange);
    return (fault ? this.faults[fault] : fates.online)(this.observed(exchange));
  }

  private chooseFault(phone: number, exchange: Exchange) {
    const { dice } = this.run;
    if (exchange.line.includes('/auth/email')) return null;
    if (this.outages[phone]-- > 0) return 'request lost';
    // A sync is mostly reads, and at the full rate few would reach their end.
    const rate = isWrite(exchange) ? this.faultRate : this.faultRate / 4;
    return dice.chance(rate) ? dice.pick(Object.keys(this.faults)) : null;
  }

  private checkWrite(phone: number, { key, line, body, request }: Exchange) {
    const saves = this.run.model.carriedBy(key!) ?? [];
    const save = saves.at(-1);
    assert(save?.phone === phone, `${line} has no key of a save made on its phone`);
    const { sub } = jwtDecode(request.headers.authorization.replace('Bearer ', ''));
    assert(this.emailByUid.get(sub!) === save.owner, `${line} was sent as another owner`);
    assert(save.isDelete || isDeepStrictEqual(body, merged(saves)), `${line} does not carry what was saved`);
    const whole = `${line} ${request.payload}`;
    assert((this.requestByKey.get(key!) ?? whole) === whole, `${line} was altered after it had been sent`);
    this.requestByKey.set(key!, whole);
  }

  /** Each change gives its record a new version, so a repeat shows even when it writes the same values. */
  private accepted({ key, line }: Exchange, { text }: WireReply) {
    const isFirst = this.run.model.accepted(key!);
    const { id, version } = JSON.parse(text || '{}');
    if (version === undefined) return;
    assert(isFirst === (version !== this.versions.get(id)), `${line} was not applied exactly once`);
    this.versions.set(id, version);
  }

  private observed(exchange: Exchange): Exchange {
    const { model, trace } = this.run;
    const { key, line } = exchange;
    return {
      ...exchange,
      serve: async (request) => {
        const reply = await exchange.serve(request);
        if (isWrite(exchange) || reply.status >= 400)
          trace.push(`    server answers ${reply.status} to ${line.split('?')[0]}`);
        assert(reply.status !== 404 || /^(GET|DELETE)/.test(line), `${line} was sent before what it depends on`);
        if (isWrite(exchange) && reply.status < 300) this.accepted(exchange, reply);
        if (line === 'POST /auth/email/verify') this.emailByUid.set(JSON.parse(reply.text!).uid, exchange.body.email);
        return reply;
      },
      answer: (reply) => {
        const isFromApi = reply.status === 204 || reply.text?.startsWith('{');
        const isDone = reply.status < 300 || (reply.status === 404 && line.startsWith('DELETE'));
        const isWhole = reply.text !== undefined;
        if (isWrite(exchange) && exchange.isOpen() && isFromApi && isWhole && isDone) model.confirmed(key!);
        exchange.answer(reply);
      },
    };
  }
}
