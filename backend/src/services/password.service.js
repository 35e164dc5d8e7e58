import { hash, verify } from '@node-rs/argon2';

/** OWASP's recommended minimum for Argon2id, which is the library's default algorithm. */
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Keyboards differ in how they compose umlauts, hence NFC.
export const hashPassword = (password) => hash(password.normalize('NFC'), ARGON2_OPTIONS);

export const verifyPassword = (passwordHash, password) =>
  verify(passwordHash, password.normalize('NFC'));
