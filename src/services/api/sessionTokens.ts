/** One keychain entry per user, so a request that outlives a sign-out never gets the next user's token. */
export function getSessionTokenKey(userId: string): string {
  return `session.${userId}`;
}
