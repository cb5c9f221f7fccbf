import { ConnectionError } from '../wire/errors';
import type { TabSession } from './tab-session';

/** A cancel that overtakes its statement is ignored by the server, so it is repeated. */
const REPEAT_MS = 500;
/** A link can die without a sound, as when a router forgets it, while new ones still work. */
const MAX_UNANSWERED = 20;

/** Stops the statement that a run has in flight, at the user's word or at the timeout. */
export class Canceller {
  stoppedBy: 'user' | 'timeout' | null = null;
  private flight: { unanswered: number; gaveUp: boolean } | null = null;
  private repeater: ReturnType<typeof setTimeout> | undefined;

  constructor(
    private readonly session: TabSession,
    private readonly timeoutMs: number,
  ) {}

  /** `send` calls `onHeard` whenever the server says something. */
  async watch<Outcome>(send: (onHeard: () => void) => Promise<Outcome>): Promise<Outcome> {
    const flight = (this.flight = { unanswered: 0, gaveUp: false });
    const timer = setTimeout(() => this.cancel(this.stoppedBy ?? 'timeout'), this.timeoutMs);
    this.stoppedBy = null;
    try {
      return await send(() => (flight.unanswered = 0));
    } catch (cause) {
      if (!flight.gaveUp) throw cause;
      throw new ConnectionError(
        'lost',
        'The server did not answer the cancel request, so the session was closed.',
      );
    } finally {
      this.flight = null;
      clearTimeout(timer);
      clearTimeout(this.repeater);
    }
  }

  cancel(by: 'user' | 'timeout'): void {
    const { flight, session } = this;
    this.stoppedBy = by;
    if (!flight) return;
    const followUp = (wasDelivered: boolean) => {
      if (this.flight !== flight) return;
      clearTimeout(this.repeater);
      flight.gaveUp = !wasDelivered || flight.unanswered >= MAX_UNANSWERED;
      if (flight.gaveUp) return session.close();
      this.repeater = setTimeout(() => {
        flight.unanswered++;
        this.cancel(this.stoppedBy ?? by);
      }, REPEAT_MS);
    };
    session.client?.cancel().then(
      () => followUp(true),
      () => followUp(false),
    );
  }
}
