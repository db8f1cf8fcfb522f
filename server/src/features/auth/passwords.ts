import { hash, verify } from '@node-rs/argon2';

// Keyboards encode umlauts in different normal forms.
const NORMAL_FORM = 'NFKC';

/** Uses the library's defaults: argon2id, 19 MiB, two iterations. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize(NORMAL_FORM));
}

/** Takes the same time without a passwordHash, so the duration does not reveal whether an account exists. */
export async function verifyPassword(
  passwordHash: string | null,
  password: string,
): Promise<boolean> {
  if (passwordHash === null) {
    await hashPassword(password);
    return false;
  }
  return verify(passwordHash, password.normalize(NORMAL_FORM));
}
