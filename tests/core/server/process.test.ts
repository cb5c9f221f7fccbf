import type { Engine } from '@/core/ports/engine';
import { shutDown } from '@/core/server/process';

test('Stop gives up after 18 s on an engine that no signal ends, and says what to do', async () => {
  jest.useFakeTimers();
  const stop = jest.fn();
  const stuck = { isRunning: async () => true, stop, exited: () => new Promise(() => {}) };
  const failed = jest.fn();
  shutDown(stuck as unknown as Engine).catch(failed);
  await jest.advanceTimersByTimeAsync(18_000);
  expect(stop.mock.calls.flat()).toEqual(['fast', 'immediate', 'kill']);
  expect(failed.mock.calls[0][0].message).toContain('Close the app');
});
