import { errorMessage } from '../error-message';
import type { ByteSource } from '../ports/streams';
import { encodeText } from '../text';
import { createQueue, finishesWithin } from '../time';
import { Decoder } from './decoder';
import { clientMessage, codeOf, ConnectionError, protocolError } from './errors';
import { openLink, timedOut, type Transport } from './link';
import { Login, refuseIfTurnedAway, startupMessage } from './login';
import { cString, int32, int32At, message, NUL, stringsOf } from './messages';
import { emptyOutcome, OutcomeBuilder } from './outcome-builder';
import type {
  ConnectOptions,
  PgClient,
  QueryOptions,
  QueryOutcome,
  TransactionStatus,
} from './pg-client';

const CANCEL_REQUEST = 80_877_102;
const statuses: Record<string, TransactionStatus> = { I: 'idle', T: 'open', E: 'failed' };

interface Waiter {
  resolve(): void;
  reject(cause: Error): void;
}

export class WireClient implements PgClient {
  encrypted = false;
  backendPid = 0;
  transactionStatus: TransactionStatus = 'idle';
  private socket: number | null = null;
  private options: ConnectOptions | null = null;
  private failure: Error = new ConnectionError('closed', 'The connection is not open.');
  private login: Login | null = null;
  private cancelKey: Uint8Array = new Uint8Array();
  private cancelling: Promise<unknown> = Promise.resolve();
  private waiter: Waiter | null = null;
  /** What the server's last messages call for before more is read. */
  private replies: (() => Promise<void>)[] = [];
  private answer = this.newAnswer({});
  private decoder = new Decoder(this.answer);
  private readonly parameters = new Map<string, string>();
  private readonly lostListeners = new Set<(cause: Error) => void>();
  private readonly inOrder = createQueue();

  constructor(private readonly transport: Transport) {}

  get isOpen(): boolean {
    return this.socket !== null;
  }

  parameter(name: string): string | undefined {
    return this.parameters.get(name);
  }

  async connect(options: ConnectOptions): Promise<void> {
    try {
      await this.connectOnce(options);
    } catch (cause) {
      // As in libpq: a failed handshake, or a server that admits this user only without SSL.
      const code = codeOf(cause);
      const tryPlain = code === 'handshake' || (code === '28000' && this.encrypted);
      if (options.sslMode !== 'prefer' || !tryPlain) throw cause;
      await this.connectOnce({ ...options, sslMode: 'disable' });
    }
  }

  query(sql: string | Uint8Array, options: QueryOptions = {}): Promise<QueryOutcome> {
    return this.inOrder(async () => {
      await this.cancelling;
      const bytes = typeof sql === 'string' ? encodeText(sql) : sql;
      if (bytes.includes(0)) {
        return {
          ...emptyOutcome(),
          error: clientMessage('22021', 'SQL cannot contain a NUL character.'),
        };
      }
      const answer = this.expect(options);
      await this.exchange(message('Q', bytes, NUL));
      return answer.outcome;
    });
  }

  async cancel(): Promise<void> {
    if (!this.waiter || !this.options) return;
    const request = this.sendCancel(this.options);
    this.cancelling = Promise.allSettled([this.cancelling, request]);
    await request;
  }

  async close(): Promise<void> {
    this.lostListeners.clear();
    if (this.isOpen && !this.waiter) await this.send(message('X'));
    this.end(new ConnectionError('closed', 'The connection was closed.'));
  }

  onLost(listener: (cause: Error) => void): () => void {
    this.lostListeners.add(listener);
    return () => this.lostListeners.delete(listener);
  }

  private async connectOnce(options: ConnectOptions): Promise<void> {
    const startup = startupMessage(options);
    const deadline = Date.now() + options.timeoutMs;
    const { id, certificate } = await openLink(this.transport, options);
    this.socket = id;
    this.encrypted = certificate !== null;
    // A cancel request takes the same kind of link as its session did.
    const strictMode = options.sslMode === 'prefer' ? 'require' : options.sslMode;
    this.options = { ...options, sslMode: this.encrypted ? strictMode : 'disable' };
    this.login = new Login(this.transport.crypto, options, certificate);
    this.decoder = new Decoder(this.expect({}));
    const ready = this.exchange(startup);
    void this.readUntilEnd(id);
    if (await finishesWithin(deadline - Date.now(), ready)) return;
    this.end(timedOut(options));
    throw this.failure;
  }

  private newAnswer(options: QueryOptions): OutcomeBuilder {
    return new OutcomeBuilder(options, (type, body) => this.onSessionMessage(type, body));
  }

  private expect(options: QueryOptions): OutcomeBuilder {
    const { notices } = this.answer.outcome;
    this.decoder.handler = this.answer = this.newAnswer(options);
    // Notifications that arrived while the session was idle.
    this.answer.outcome.notices.push(...notices.filter(({ severity }) => severity === 'NOTIFY'));
    return this.answer;
  }

  /** Sends a message and waits for ReadyForQuery. */
  private exchange(bytes: Uint8Array): Promise<void> {
    return new Promise((resolve, reject) => {
      if (!this.isOpen) return reject(this.failure);
      this.waiter = { resolve, reject };
      void this.send(bytes);
    });
  }

  private async send(bytes: Uint8Array): Promise<void> {
    // The reading side finds a broken link too, and can say why it broke.
    if (this.socket !== null)
      await this.transport.sockets.write(this.socket, bytes).catch(() => undefined);
  }

  private async readUntilEnd(socket: number): Promise<void> {
    try {
      for (;;) {
        const chunk = await this.transport.sockets.read(socket).catch(() => null);
        if (this.socket !== socket) return;
        if (chunk === null) throw this.whyLost();
        if (!this.login?.accepted) refuseIfTurnedAway(chunk);
        const { answer } = this;
        this.decoder.push(chunk);
        const { copyOut, onProgress } = answer.options;
        if (copyOut) await copyOut.write(answer.takeCopied());
        for (const reply of this.replies.splice(0)) await reply();
        if (answer === this.answer) onProgress?.(answer.outcome);
      }
    } catch (cause) {
      if (this.socket === socket)
        this.end(cause instanceof Error ? cause : new Error(String(cause)));
    }
  }

  private whyLost(): ConnectionError {
    const { error } = this.answer.outcome;
    if (error) return new ConnectionError(error.code || 'lost', error.message);
    return new ConnectionError('lost', 'The connection to the server was lost.');
  }

  private onSessionMessage(type: string, body: Uint8Array): void {
    if (type === 'S') {
      const [name = '', value = ''] = stringsOf(body);
      this.parameters.set(name, value);
    } else if (type === 'K') {
      this.backendPid = int32At(body, 0);
      this.cancelKey = body;
    } else if (type === 'R') {
      this.replies.push(async () => {
        const reply = await this.login?.answer(body);
        if (reply) await this.send(reply);
      });
    } else if (type === 'G') {
      void this.copyIn(this.answer);
    } else if (type === 'Z') {
      this.transactionStatus = statuses[String.fromCharCode(body[0] ?? 0)] ?? 'idle';
      // What follows in the same chunk, such as a parting error, is not part of this answer.
      this.decoder.handler = this.answer = this.newAnswer({});
      this.replies.push(async () => {
        if (!this.login?.accepted) throw protocolError('it skipped the login');
        this.waiter?.resolve();
        this.waiter = null;
      });
    }
  }

  /** Runs beside the reading side, so that notices and an early error are still taken. */
  private async copyIn(answer: OutcomeBuilder): Promise<void> {
    const source: ByteSource | undefined = answer.options.copyIn;
    const isWanted = () => this.isOpen && this.answer === answer && !answer.outcome.error;
    try {
      if (!source) throw new Error('no rows follow the statement');
      for (let bytes = await source.read(); isWanted(); bytes = await source.read()) {
        await this.send(bytes ? message('d', bytes) : message('c'));
        if (!bytes || !isWanted()) return;
      }
    } catch (cause) {
      if (isWanted()) await this.send(message('f', cString(errorMessage(cause))));
    }
  }

  private async sendCancel(options: ConnectOptions): Promise<void> {
    const { sockets } = this.transport;
    const { id } = await openLink(this.transport, options);
    try {
      await sockets.write(id, message('', int32(CANCEL_REQUEST), this.cancelKey));
      // The server hangs up once it has signalled the session.
      if (
        !(await finishesWithin(
          options.timeoutMs,
          sockets.read(id).catch(() => null),
        ))
      )
        throw timedOut(options);
    } finally {
      await sockets.close(id);
    }
  }

  private end(cause: Error): void {
    if (this.socket === null) return;
    void this.transport.sockets.close(this.socket).catch(() => undefined);
    this.socket = null;
    this.failure = cause;
    this.replies = [];
    this.waiter?.reject(cause);
    this.waiter = null;
    for (const listener of [...this.lostListeners]) listener(cause);
  }
}
