import type { Cryptography, HashName } from '../ports/crypto';
import { concatBytes, encodeText, fromBase64, toBase64, toHex } from '../text';
import { ConnectionError, protocolError } from './errors';
import { saslPrep } from './sasl-prep';

const MAX_ITERATIONS = 10_000_000;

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
