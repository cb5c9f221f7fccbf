import type { Cryptography, HashName } from '../ports/crypto';
import { concatBytes, encodeText, fromBase64, toBase64, toHex } from '../text';
import { ConnectionError, protocolError } from './errors';

const MAX_ITERATIONS = 10_000_000;

// RFC 4013's tables. Its unassigned code points are those of Unicode 3.2, emoji among them.
const SPACES = /[\u00a0\u1680\u2000-\u200b\u202f\u205f\u3000]/g;
const INVISIBLE = /[\u00ad\u1806\u200c\u200d\u2060\ufeff]|\u034f|[\u180b-\u180d]|[\ufe00-\ufe0f]/g;
const PROHIBITED =
  /[\0-\x1f\x7f-\x9f\u06dd\u070f\u180e\u200e\u200f\u2028-\u202e\u2061-\u2063\u206a-\u206f\u2ff0-\u2ffb\ue000-\uf8ff\ufdd0-\ufdef\ufff9-\uffff\u{1e000}-\u{1ffff}\u{e0000}-\u{10ffff}]|[\u0340\u0341]/u;
const RIGHT_TO_LEFT = /[\u05be\u05d0-\u05f4\u061b-\u064a\u066d-\u06d5\ufb1d-\ufdfc\ufe70-\ufefc]/;
const LEFT_TO_RIGHT =
  /[A-Za-z\u00aa\u00b5\u00ba\u00c0-\u02b8\u0386-\u0482\u0531-\u0587\u0904-\u1fbc\u3041-\ud7a3]/;

/** As PostgreSQL does it: a password that SASLprep forbids is used as it was typed. */
export function saslPrep(password: string): string {
  const mapped = password.replace(SPACES, ' ').replace(INVISIBLE, '');
  const mixesDirections =
    RIGHT_TO_LEFT.test(mapped) &&
    (LEFT_TO_RIGHT.test(mapped) ||
      ![mapped[0]!, mapped.at(-1)!].every((end) => RIGHT_TO_LEFT.test(end)));
  return mapped === '' || PROHIBITED.test(mapped) || mixesDirections
    ? password
    : mapped.normalize('NFKC');
}

async function deriveKeys(
  crypto: Cryptography,
  password: string,
  salt: Uint8Array,
  iterations: number,
) {
  const salted = await crypto.pbkdf2Sha256(encodeText(saslPrep(password)), salt, iterations);
  const clientKey = await crypto.hmacSha256(salted, encodeText('Client Key'));
  const serverKey = await crypto.hmacSha256(salted, encodeText('Server Key'));
  return { clientKey, serverKey, storedKey: await crypto.hash('sha256', clientKey) };
}

/** The form in which the server stores a password, so that the password itself reaches no file. */
export async function scramVerifier(crypto: Cryptography, password: string, iterations: number) {
  const salt = await crypto.randomBytes(16);
  const { storedKey, serverKey } = await deriveKeys(crypto, password, salt, iterations);
  return `SCRAM-SHA-256$${iterations}:${toBase64(salt)}$${toBase64(storedKey)}:${toBase64(serverKey)}`;
}

// The DER of the RSA, ECDSA and RSA-PSS hash OIDs that RFC 5929 does not replace by SHA-256.
const longHashes: [HashName, RegExp][] = [
  ['sha384', /2a864886f70d01010c|2a8648ce3d040303|608648016503040202/],
  ['sha512', /2a864886f70d01010d|2a8648ce3d040304|608648016503040203/],
];

function signatureHashOf(der: Uint8Array): HashName {
  const element = (at: number) => {
    const size = der[at + 1]! > 127 ? der[at + 1]! & 127 : 0;
    const length = size
      ? der.subarray(at + 2, at + 2 + size).reduce((sum, byte) => sum * 256 + byte, 0)
      : der[at + 1]!;
    return { start: at + 2 + size, end: at + 2 + size + length };
  };
  const algorithm = element(element(element(0).start).end);
  const hex = toHex(der.subarray(algorithm.start, algorithm.end));
  return longHashes.find(([, oids]) => oids.test(hex))?.[0] ?? 'sha256';
}

/** One SCRAM-SHA-256 exchange, bound to the certificate when there is one and the server can. */
export async function beginScram(
  crypto: Cryptography,
  password: string,
  offered: string[],
  certificate: Uint8Array | null,
) {
  const boundTo = offered.includes('SCRAM-SHA-256-PLUS') ? certificate : null;
  const unbound = certificate ? 'y,,' : 'n,,';
  const header = boundTo ? 'p=tls-server-end-point,,' : unbound;
  const nonce = toBase64(await crypto.randomBytes(18));
  const bare = `n=,r=${nonce}`;
  let expectedSignature: string | undefined;

  return {
    mechanism: boundTo ? 'SCRAM-SHA-256-PLUS' : 'SCRAM-SHA-256',
    isBound: boundTo !== null,
    first: header + bare,
    async answer(challenge: string): Promise<string> {
      const [, fullNonce = '', salt = '', rounds] =
        /^r=([^,]+),s=([\w+/=]+),i=([1-9]\d*)/.exec(challenge) ?? [];
      if (!fullNonce.startsWith(nonce) || Number(rounds) > MAX_ITERATIONS)
        throw protocolError('its SCRAM challenge is malformed');
      const keys = await deriveKeys(crypto, password, fromBase64(salt), Number(rounds));
      const binding = boundTo ? [await crypto.hash(signatureHashOf(boundTo), boundTo)] : [];
      const unproved = `c=${toBase64(concatBytes([encodeText(header), ...binding]))},r=${fullNonce}`;
      const transcript = encodeText(`${bare},${challenge},${unproved}`);
      const signature = await crypto.hmacSha256(keys.storedKey, transcript);
      expectedSignature = `v=${toBase64(await crypto.hmacSha256(keys.serverKey, transcript))}`;
      return `${unproved},p=${toBase64(keys.clientKey.map((byte, index) => byte ^ signature[index]!))}`;
    },
    verify(outcome: string): void {
      if (outcome !== expectedSignature)
        throw new ConnectionError(
          'login',
          'The server could not prove that it knows the password.',
        );
    },
  };
}
