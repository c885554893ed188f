import {
  createCipheriv,
  createDecipheriv,
  createHash,
  createHmac,
  hkdfSync,
  randomBytes,
  timingSafeEqual,
} from 'node:crypto';

const CIPHER = 'aes-256-gcm';
const CIPHER_FORMAT = 'v1';

/** An unguessable, URL-safe string. */
export const randomToken = () => randomBytes(32).toString('base64url');

/** What the database keeps in place of a random token. */
export const hashToken = (token: string) =>
  createHash('sha256').update(token).digest('base64url');

/** Signing and encryption, each with a key derived from the server's one. */
export class Secrets {
  readonly #derived = new Map<string, Buffer>();
  readonly #secretKey: string;

  constructor(secretKey: string) {
    this.#secretKey = secretKey;
  }

  keyFor(purpose: string): Buffer {
    const key =
      this.#derived.get(purpose) ??
      Buffer.from(hkdfSync('sha256', this.#secretKey, '', purpose, 32));
    this.#derived.set(purpose, key);
    return key;
  }

  sign(purpose: string, value: string): string {
    return createHmac('sha256', this.keyFor(purpose))
      .update(value)
      .digest('base64url');
  }

  verify(purpose: string, value: string, signature: string): boolean {
    const expected = Buffer.from(this.sign(purpose, value));
    const given = Buffer.from(signature);
    return given.length === expected.length && timingSafeEqual(given, expected);
  }

  encrypt(plain: string): string {
    const nonce = randomBytes(12);
    const cipher = createCipheriv(CIPHER, this.keyFor('at-rest'), nonce);
    const data = Buffer.concat([cipher.update(plain), cipher.final()]);
    const sealed = Buffer.concat([nonce, cipher.getAuthTag(), data]);
    return `${CIPHER_FORMAT}.${sealed.toString('base64url')}`;
  }

  decrypt(stored: string): string {
    const sealed = Buffer.from(
      stored.slice(CIPHER_FORMAT.length + 1),
      'base64url',
    );
    const decipher = createDecipheriv(
      CIPHER,
      this.keyFor('at-rest'),
      sealed.subarray(0, 12),
    ).setAuthTag(sealed.subarray(12, 28));
    return Buffer.concat([
      decipher.update(sealed.subarray(28)),
      decipher.final(),
    ]).toString();
  }
}
