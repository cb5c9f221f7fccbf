import type { Cryptography } from '../ports/crypto';
import { concatBytes, decodeText, encodeText, toHex } from '../text';
import { ConnectionError, protocolError } from './errors';
import { cString, int32, int32At, message, stringsOf } from './messages';
import type { ConnectOptions } from './pg-client';
import { beginScram } from './scram';

const Request = { ok: 0, cleartext: 3, md5: 5, sasl: 10, saslContinue: 11, saslFinal: 12 };
const PROTOCOL_3 = 196_608;

const refusal = (why: string) => new ConnectionError('login', why);

/** Only parameters that a connection pooler lets through. */
export function startupMessage({ user, database }: ConnectOptions): Uint8Array {
  const parameters = [
    'user',
    user,
    'database',
    database,
    'client_encoding',
    'UTF8',
    'application_name',
    'Tuskbench',
    '',
  ];
  if (parameters.some((text) => text.includes('\0')))
    throw refusal('A name cannot contain a NUL character.');
  return message('', int32(PROTOCOL_3), ...parameters.map(cString));
}

/** A server that cannot start a session says so in the format of protocol 2: an E, then bare text. */
export function refuseIfTurnedAway(chunk: Uint8Array): void {
  const [text = ''] = stringsOf(chunk);
  if (text.startsWith('Ecould not fork')) throw new ConnectionError('53000', text.slice(1).trim());
}

/** Answers the server's authentication requests, one after another. */
export class Login {
  accepted = false;
  private scram: Awaited<ReturnType<typeof beginScram>> | undefined;
  private serverProved = false;

  constructor(
    private readonly crypto: Cryptography,
    private readonly options: ConnectOptions,
    private readonly certificate: Uint8Array | null,
  ) {}

  async answer(request: Uint8Array): Promise<Uint8Array | null> {
    const [kind, body] = [int32At(request, 0), request.subarray(4)];
    const { password, scramOnly, requireChannelBinding, allowCleartext } = this.options;
    if (kind === Request.sasl) return this.startScram(stringsOf(body));
    if (this.scram && !this.serverProved)
      return this.continueScram(this.scram, kind, decodeText(body));
    if (!this.serverProved && (scramOnly || requireChannelBinding)) {
      throw refusal(
        `The server did not ask for SCRAM, which ${scramOnly ? 'this connection' : 'channel binding'} requires.`,
      );
    }
    if (kind === Request.ok) {
      this.accepted = true;
      return null;
    }
    if (kind === Request.md5) return message('p', cString(await this.md5Answer(body)));
    if (kind !== Request.cleartext) {
      throw refusal(
        'The server asks for GSSAPI, SSPI or another login method that this app lacks. Use a role with a password.',
      );
    }
    if (!this.certificate && !allowCleartext) {
      throw new ConnectionError(
        'cleartext',
        'The server asks for the password in clear text over an unencrypted link. It was not sent.',
      );
    }
    return message('p', cString(password));
  }

  private async startScram(offered: string[]): Promise<Uint8Array> {
    if (!offered.some((name) => name.startsWith('SCRAM-SHA-256'))) {
      throw refusal(
        `The server offers only ${offered.filter(Boolean).join(', ')}, which this app lacks. Use a role with a password.`,
      );
    }
    this.scram = await beginScram(this.crypto, this.options.password, offered, this.certificate);
    if (this.options.requireChannelBinding && !this.scram.isBound) {
      throw refusal('Channel binding is required, but the server does not offer it on this link.');
    }
    const first = encodeText(this.scram.first);
    return message('p', cString(this.scram.mechanism), int32(first.length), first);
  }

  private async continueScram(scram: NonNullable<Login['scram']>, kind: number, text: string) {
    if (kind === Request.saslContinue) return message('p', encodeText(await scram.answer(text)));
    if (kind !== Request.saslFinal) throw protocolError('it left SCRAM without proving itself');
    scram.verify(text);
    this.serverProved = true;
    return null;
  }

  private async md5Answer(salt: Uint8Array): Promise<string> {
    const md5 = async (bytes: Uint8Array) => toHex(await this.crypto.hash('md5', bytes));
    const stored = await md5(encodeText(this.options.password + this.options.user));
    return `md5${await md5(concatBytes([encodeText(stored), salt]))}`;
  }
}
