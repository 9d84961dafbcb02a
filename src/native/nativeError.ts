/** Returns the code with which a native module rejected, if it gave one. */
export function getNativeErrorCode(error: unknown): string | undefined {
  return (error as { code?: string } | null | undefined)?.code;
}
