import { argon2, randomBytes, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const deriveArgon2 = promisify(argon2);

/** OWASP's minimum for Argon2id. `memory` is in KiB. */
const COST = { memory: 19_456, passes: 2, parallelism: 1 };
const SALT_BYTES = 16;
const HASH_BYTES = 32;
const PHC_PATTERN = /^\$argon2id\$v=19\$m=(\d+),t=(\d+),p=(\d+)\$(.+)\$(.+)$/;

/** Returns the salted Argon2id hash of a password or code, as a PHC string. */
export async function hashSecret(secret: string): Promise<string> {
  const salt = randomBytes(SALT_BYTES);
  const hash = await deriveHash(secret, salt, COST);
  return `$argon2id$v=19$m=${COST.memory},t=${COST.passes},p=${COST.parallelism}$${toPhcBase64(salt)}$${toPhcBase64(hash)}`;
}

/** An undefined `storedHash` takes as long as a wrong secret, so timing does not reveal whether an account exists. */
export async function verifySecret(secret: string, storedHash: string | undefined): Promise<boolean> {
  if (storedHash === undefined) {
    await hashSecret(secret);
    return false;
  }
  const [, memory, passes, parallelism, salt, expectedHash] = PHC_PATTERN.exec(storedHash) ?? [];
  if (salt === undefined || expectedHash === undefined) throw new Error('storedHash is not an Argon2id PHC string');
  const cost = { memory: Number(memory), passes: Number(passes), parallelism: Number(parallelism) };
  return timingSafeEqual(
    await deriveHash(secret, Buffer.from(salt, 'base64'), cost),
    Buffer.from(expectedHash, 'base64'),
  );
}

/** NFKC makes the same password equal across keyboards that compose accents differently. */
function deriveHash(secret: string, salt: Buffer, cost: typeof COST): Promise<Buffer> {
  return deriveArgon2('argon2id', { message: secret.normalize('NFKC'), nonce: salt, tagLength: HASH_BYTES, ...cost });
}

function toPhcBase64(bytes: Buffer): string {
  return bytes.toString('base64').replace(/=+$/, '');
}
