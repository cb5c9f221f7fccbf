import { errorMessage } from '../error-message';
import type { PasswordVault } from '../ports/secrets';
import { toHex } from '../text';
import { createQueue, finishesWithin } from '../time';
import { codeOf } from '../wire/errors';
import type { ConnectOptions, PgClient } from '../wire/pg-client';
import { withSession } from '../wire/select';
import { CONNECT_TIMEOUT_MS } from '../wire/url';
import { blamesFullDisk, Cluster, type ClusterHost } from './cluster';
import { createDatabase, dropDatabase } from './databases';
import {
  requireFreeSpace,
  ServerFailure,
  stoppedState,
  type LocalServer,
  type LocalServerState,
} from './local-server';
import { launchOnFreePort, shutDown } from './process';
import { OWNER } from './settings';

export const LOCAL_CONNECTION_ID = 'local';

export interface SupervisorHost extends ClusterHost {
  vault: PasswordVault;
  createClient(): PgClient;
  firstPort?: number;
  readyTimeoutMs?: number;
}

/** A way past the problem that the last start met. */
export type Remedy =
  | { kind: 'use-reserve' }
  | { kind: 'drop-settings' }
  | { kind: 'reset-access' }
  | { kind: 'use-password'; password: string };

const loginFailure = (problem: 'login' | 'settings', cause: unknown) =>
  new ServerFailure(
    problem,
    `The app could not log in to its server: ${errorMessage(cause)}. Your data is intact.`,
  );

/** Starts, watches and stops the server, on either engine. */
export class Supervisor implements LocalServer {
  private state = stoppedState;
  private password = '';
  private earlierLog = '';
  private installed: Cluster | undefined;
  private starting: Promise<void> | null = null;
  /** Goes up at each Stop, which is how a start learns to give way. */
  private stops = 0;
  private readonly listeners = new Set<(state: LocalServerState) => void>();
  private readonly inOrder = createQueue();

  constructor(private readonly host: SupervisorHost) {}

  status(): LocalServerState {
    return this.state;
  }

  subscribe(listener: (state: LocalServerState) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  async start(remedy?: Remedy): Promise<void> {
    if (this.state.status === 'running' && !remedy) return;
    const stops = this.stops;
    const attempt = (this.starting ??= this.inOrder(() => this.bringUp(remedy, stops)).finally(
      () => {
        if (this.starting === attempt) this.starting = null;
      },
    ));
    const limit = this.host.readyTimeoutMs ?? 30_000;
    if (await finishesWithin(limit, attempt)) return;
    // The start goes on, since cutting a crash recovery short would only make it begin again.
    throw this.fail(
      new ServerFailure(
        'slow',
        `The server was not ready within ${limit / 1000} s. It is still trying, and may be recovering from a crash.`,
      ),
    );
  }

  stop(): Promise<void> {
    this.stops++;
    this.starting = null;
    if (this.state.status !== 'stopped') this.update({ status: 'stopping' });
    return this.inOrder(async () => {
      await shutDown(this.host.engine).catch((cause) => Promise.reject(this.fail(cause)));
      this.update({
        status: 'stopped',
        lastError: null,
        problem: null,
        step: null,
        startedAt: null,
      });
    });
  }

  /** Finds the true state after a launch or a time in the background. Tells if it had to restart. */
  async probe(): Promise<'restarted' | 'unchanged'> {
    const { status } = this.state;
    if (!(await this.host.engine.isRunning())) return 'unchanged';
    // The server outlives a reload of the JavaScript.
    if (status === 'stopped') await this.start();
    if (status !== 'running') return 'unchanged';
    const failure = await this.asOwner(async () => null).catch(codeOf);
    if (failure !== 'unreachable' || this.state.status !== 'running') return 'unchanged';
    await this.stop();
    await this.start();
    return 'restarted';
  }

  async measure(): Promise<void> {
    const cluster = await this.cluster();
    await cluster.trimLog();
    const { version } = cluster.installation;
    this.update({
      version,
      dataDirBytes: await cluster.size(),
      freeBytes: await cluster.freeBytes(),
    });
  }

  async erase(): Promise<void> {
    await this.stop();
    await this.inOrder(async () => {
      await (await this.cluster()).erase();
      await this.host.vault.remove(LOCAL_CONNECTION_ID);
      this.earlierLog = '';
      this.update({ dataDirBytes: 0 });
    });
  }

  async logTail(): Promise<string> {
    return this.earlierLog + (await (await this.cluster()).log());
  }

  connectOptions(database: string): ConnectOptions {
    const { password, state } = this;
    return {
      host: '127.0.0.1',
      port: state.port,
      database,
      user: OWNER,
      password,
      sslMode: 'disable',
      scramOnly: true,
      timeoutMs: CONNECT_TIMEOUT_MS,
    };
  }

  /** A session as the owner. A password that was changed in SQL shows as the server's status. */
  async connect(database: string): Promise<PgClient> {
    const client = this.host.createClient();
    await client.connect(this.connectOptions(database)).catch((cause) => {
      const isRefused = String(codeOf(cause)).startsWith('28') && this.state.status === 'running';
      if (isRefused) this.fail(loginFailure('login', cause));
      throw cause;
    });
    return client;
  }

  /** Works in a short session of its own, in a database other than `avoiding`. */
  asOwner<Result>(work: (client: PgClient) => Promise<Result>, avoiding?: string): Promise<Result> {
    const [first = '', second] = ['postgres', 'template1'].filter((name) => name !== avoiding);
    // Users may drop the first, or close it to connections.
    const isGone = (cause: unknown) => ['3D000', '55000'].includes(String(codeOf(cause)));
    return withSession(
      this.connect(first).catch((cause) =>
        second && isGone(cause) ? this.connect(second) : Promise.reject(cause),
      ),
      work,
    );
  }

  createDatabase(name: string): Promise<void> {
    return this.asOwner((client) => createDatabase(client, name));
  }

  dropDatabase(name: string): Promise<void> {
    return this.asOwner((client) => dropDatabase(client, name), name);
  }

  private async cluster(): Promise<Cluster> {
    return (this.installed ??= new Cluster(this.host, await this.host.engine.install()));
  }

  private update(change: Partial<LocalServerState>): void {
    this.state = { ...this.state, ...change };
    for (const listener of this.listeners) listener(this.state);
  }

  private fail(cause: unknown): unknown {
    const problem = cause instanceof ServerFailure ? cause.problem : 'other';
    this.update({ status: 'error', problem, lastError: errorMessage(cause), step: null });
    return cause;
  }

  private async bringUp(remedy: Remedy | undefined, stops: number): Promise<void> {
    const giveWayToStop = () => {
      if (this.stops !== stops)
        throw new ServerFailure('other', 'The server was stopped while it started.');
    };
    try {
      giveWayToStop();
      this.update({
        status: 'starting',
        lastError: null,
        problem: null,
        step: 'Preparing the server',
      });
      const cluster = await this.cluster();
      if (remedy && remedy.kind !== 'use-password') await shutDown(this.host.engine);
      this.password = (await this.host.vault.read(LOCAL_CONNECTION_ID)) ?? '';
      if (!(await this.host.engine.isRunning())) {
        await this.prepare(cluster, remedy);
        await launchOnFreePort(
          cluster,
          this.host.engine,
          this.host.firstPort ?? stoppedState.port,
          (step) => {
            giveWayToStop();
            if (this.state.status === 'starting' && step !== this.state.step) this.update({ step });
          },
        );
      }
      this.update(await cluster.runningServer());
      this.watchForExit(stops);
      await this.logIn(cluster, remedy?.kind === 'use-password' ? remedy.password : null);
      giveWayToStop();
      this.update({
        status: 'running',
        lastError: null,
        problem: null,
        step: null,
        version: cluster.installation.version,
      });
    } catch (cause) {
      throw this.stops === stops ? this.fail(cause) : cause;
    }
  }

  private async prepare(cluster: Cluster, remedy: Remedy | undefined): Promise<void> {
    const exists = await cluster.exists();
    if (remedy?.kind === 'use-reserve' && exists) await cluster.releaseReserve();
    else {
      requireFreeSpace(await cluster.freeBytes(), 'start the server');
      await cluster.keepReserve();
    }
    this.earlierLog = await cluster.restartLog();
    if (remedy?.kind === 'drop-settings') await cluster.setOwnSettingsAside();
    if (exists && remedy?.kind !== 'reset-access') return;

    this.password = toHex(await this.host.crypto.randomBytes(24));
    await this.host.vault.write(LOCAL_CONNECTION_ID, this.password);
    this.update({ step: exists ? 'Resetting access' : 'Creating the data directory' });
    await (exists ? cluster.resetOwner(this.password) : cluster.create(this.password));
  }

  private async logIn(cluster: Cluster, newPassword: string | null): Promise<void> {
    this.password = newPassword ?? this.password;
    try {
      await this.asOwner(async () => undefined);
    } catch (cause) {
      const bySettings =
        !/^(28|3D|55)/.test(String(codeOf(cause))) && (await cluster.hasOwnSettings());
      throw loginFailure(bySettings ? 'settings' : 'login', cause);
    }
    if (newPassword !== null) await this.host.vault.write(LOCAL_CONNECTION_ID, newPassword);
  }

  private watchForExit(stops: number): void {
    const report = async () => {
      const isFull = blamesFullDisk((await this.logTail()).slice(-4000));
      if ((await this.host.engine.isRunning()) || this.stops !== stops || this.starting) return;
      this.fail(
        isFull
          ? new ServerFailure(
              'space',
              'The server stopped because storage is full. Committed data is safe.',
            )
          : new ServerFailure(
              'killed',
              'The system ended the server. Committed data is safe: start it again to recover.',
            ),
      );
    };
    // Losing the host itself shows at the next call.
    this.host.engine
      .exited()
      .then(report)
      .catch(() => undefined);
  }
}
