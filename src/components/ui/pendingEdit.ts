/**
 * On a phone, a tap on a button does not blur the focused field first. The focused field registers
 * its commit here and every press runs it, so an action uses the value that the user sees.
 */
let pendingCommit: (() => void) | null = null;

/** Returns the function that unregisters `commit`. */
export function registerPendingEdit(commit: () => void): () => void {
  pendingCommit = commit;
  return () => {
    if (pendingCommit === commit) {
      pendingCommit = null;
    }
  };
}

export function commitPendingEdit(): void {
  const commit = pendingCommit;
  pendingCommit = null;
  commit?.();
}
