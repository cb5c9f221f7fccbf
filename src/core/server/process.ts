import type { Engine } from '../ports/engine';
import { finishesWithin, sleep } from '../time';
import { blamesFullDisk, complaintIn, type Cluster } from './cluster';
import { ServerFailure } from './local-server';

const PORTS_TO_TRY = 50;
const STOP_STEPS = [
  ['fast', 10_000],
  ['immediate', 3000],
  ['kill', 5000],
] as const;

async function whyItEnded(cluster: Cluster, log: string): Promise<ServerFailure> {
  const message = `The server could not start: ${complaintIn(log)}.`;
  if (blamesFullDisk(log)) return new ServerFailure('space', message);
  return new ServerFailure((await cluster.hasOwnSettings()) ? 'settings' : 'other', message);
}

/**
 * Readiness comes from our own log, so that nothing is sent to a stranger who holds the port.
 * `onStep` is called again and again, and may throw to give up the wait.
 */
export async function launchOnFreePort(
  cluster: Cluster,
  engine: Engine,
  firstPort: number,
  onStep: (step: string) => void,
): Promise<void> {
  const lastPort = Math.min(firstPort + PORTS_TO_TRY - 1, 65_535);
  for (let port = firstPort; port <= lastPort; port++) {
    let log = '';
    onStep('Starting PostgreSQL');
    if (port > firstPort) await cluster.restartLog();
    await cluster.launch(port);
    for (let looks = 0, alive = true; alive; looks++) {
      await sleep(Math.min(1 + (looks >> 4), 100));
      alive = await engine.isRunning();
      log = await cluster.log();
      onStep(
        log.includes('automatic recovery')
          ? 'Recovering from the last shutdown'
          : 'Starting PostgreSQL',
      );
      if (alive && log.includes('database system is ready to accept connections')) return;
    }
    if (!/could not (bind|listen)/.test(log)) throw await whyItEnded(cluster, log);
  }
  throw new ServerFailure('other', `Ports ${firstPort} to ${lastPort} are all in use.`);
}

export async function shutDown(engine: Engine): Promise<void> {
  for (const [signal, patienceMs] of STOP_STEPS) {
    if (!(await engine.isRunning())) return;
    await engine.stop(signal);
    if (await finishesWithin(patienceMs, engine.exited())) return;
  }
  throw new ServerFailure(
    'other',
    'A statement that cannot be interrupted keeps the server from stopping. Close the app to end it; committed data is safe.',
  );
}
