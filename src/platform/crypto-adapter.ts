import type { Cryptography } from '@/core/ports/crypto';
import { concatBytes } from '@/core/text';

const TAG_BYTES = 16;
const isAddress = (host: string) => /^[\d.]+$|:/.test(host);

/** react-native-quick-crypto has Node's interface, so one adapter serves both. */
export function adaptCrypto(library: typeof import('node:crypto')): Cryptography {
  return {
    randomBytes: async (count) => library.randomBytes(count),
    hash: async (name, data) => library.createHash(name).update(data).digest(),
    hmacSha256: async (key, data) => library.createHmac('sha256', key).update(data).digest(),
    pbkdf2Sha256: (password, salt, iterations) =>
      new Promise((resolve, reject) =>
        library.pbkdf2(password, salt, iterations, 32, 'sha256', (error, key) =>
          error ? reject(error) : resolve(key),
        ),
      ),
    async encrypt(key, iv, plain, boundTo) {
      const cipher = library.createCipheriv('aes-256-gcm', key, iv);
      cipher.setAAD(boundTo);
      return concatBytes([cipher.update(plain), cipher.final(), cipher.getAuthTag()]);
    },
    async decrypt(key, iv, sealed, boundTo) {
      const cipher = library.createDecipheriv('aes-256-gcm', key, iv);
      cipher.setAAD(boundTo);
      cipher.setAuthTag(sealed.slice(-TAG_BYTES));
      return concatBytes([cipher.update(sealed.slice(0, -TAG_BYTES)), cipher.final()]);
    },
    async certificateNamesHost(der, host) {
      const certificate = new library.X509Certificate(der);
      if (isAddress(host) && certificate.checkIP(host)) return true;
      // As in libpq, an address may also stand as a name, unless the certificate lists addresses.
      if (isAddress(host) && certificate.subjectAltName?.includes('IP Address:')) return false;
      return Boolean(certificate.checkHost(host, { partialWildcards: false }));
    },
  };
}
