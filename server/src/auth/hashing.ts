import { createHmac } from 'node:crypto';
import type { ServerConfig } from '../config';

/** Keyed, because a copy of the database would otherwise reveal 6-digit codes and addresses by search. */
export function calculateHash(
  { hashSecret }: Pick<ServerConfig, 'hashSecret'>,
  ...parts: string[]
): Buffer {
  return createHmac('sha256', hashSecret)
    .update(JSON.stringify(parts))
    .digest();
}
