import { useEffect, useState } from 'react';
import { toFailure, type Failure } from '../errors/AppError';

type Computation<Value> = (signal: AbortSignal) => Promise<Value>;

interface AsyncResult<Value> {
  /** The last result, which is outdated while `isPending`. */
  value: Value | null;
  failure: Failure | null;
  isPending: boolean;
}

/** Runs `compute`, which must be memoized, and aborts it when it changes or on unmount. */
export function useAsyncResult<Value>(
  compute: Computation<Value>,
): AsyncResult<Value> {
  const [settled, setSettled] = useState<{
    compute: Computation<Value> | null;
    value: Value | null;
    failure: Failure | null;
  }>({ compute: null, value: null, failure: null });

  useEffect(() => {
    const controller = new AbortController();
    function settle(value: Value | null, failure: Failure | null) {
      if (!controller.signal.aborted) {
        setSettled({ compute, value, failure });
      }
    }
    compute(controller.signal).then(
      value => settle(value, null),
      error => settle(null, toFailure(error)),
    );
    return () => controller.abort();
  }, [compute]);

  const isPending = settled.compute !== compute;
  return {
    value: settled.value,
    failure: isPending ? null : settled.failure,
    isPending,
  };
}
