import { decodeFrame, encodeFrame, type HostReply } from './preview-protocol';

const HOST_GONE = 'The preview host is not reachable. Open the address that `npm start` prints.';

const waiting = new Map<number, (reply: HostReply) => void>();
let lastId = 0;

const link = new WebSocket(`ws://${location.host}/host?token=${location.hash.slice(1)}`);
link.binaryType = 'arraybuffer';
link.onmessage = ({ data }) => {
  const reply = decodeFrame<HostReply>(new Uint8Array(data));
  waiting.get(reply.id)?.(reply);
};
const settled = new Promise((resolve) => {
  link.onopen = resolve;
  link.onclose = (event) => {
    resolve(event);
    waiting.forEach((answer, id) => answer({ id, error: { message: HOST_GONE } }));
  };
});
// A restarted host prints a new token, and a change of the fragment alone loads nothing.
addEventListener('hashchange', () => location.reload());

async function call(service: string, method: string, args: unknown[]): Promise<unknown> {
  await settled;
  if (link.readyState !== WebSocket.OPEN) throw new Error(HOST_GONE);
  const id = ++lastId;
  link.send(encodeFrame({ id, service, method, args }));
  const { result, error } = await new Promise<HostReply>((answer) => waiting.set(id, answer));
  waiting.delete(id);
  if (error) throw Object.assign(new Error(error.message), error);
  return result;
}

/** One of the Node host's services, which stand in for the native modules. */
export function hostService<Service extends object>(name: string): Service {
  return new Proxy({} as Service, {
    get: (_target, method) =>
      typeof method === 'string' && method !== 'then'
        ? (...args: unknown[]) => call(name, method, args)
        : undefined,
  });
}
