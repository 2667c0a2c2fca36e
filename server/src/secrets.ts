import { createHmac, randomBytes, randomInt } from 'node:crypto';
import type { Database } from './db/database';

/** Returns the server's secret key, generating it on first start. A backup includes it. */
export function loadSecretKey(db: Database): Buffer {
  const stored = db.selectFirst<{ key: Buffer }>('SELECT key FROM server_key');
  if (stored) {
    return stored.key;
  }
  const key = randomBytes(32);
  db.run('INSERT INTO server_key (id, key) VALUES (1, @key)', { key });
  return key;
}

/** A keyed hash. `purpose` keeps a hash made for one use from being valid for another. */
export function hashSecret(secretKey: Buffer, purpose: string, secret: string): string {
  return createHmac('sha256', secretKey).update(`${purpose}:${secret}`).digest('base64url');
}

export function generateDigits(length: number): string {
  return String(randomInt(10 ** length)).padStart(length, '0');
}
