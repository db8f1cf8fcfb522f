import { useEffect, useState } from 'react';

type Computation<Value> = (signal: AbortSignal) => Promise<Value>;
type Outcome<Value> = { computeValue: Computation<Value> } & (
  { value: Value } | { error: unknown }
);

/** Returns undefined until computeValue resolves. A new computeValue aborts the previous one. */
export function useAsyncResult<Value>(
  computeValue: Computation<Value>,
): Value | undefined {
  const [outcome, setOutcome] = useState<Outcome<Value>>();

  useEffect(() => {
    const controller = new AbortController();
    function storeOutcome(newOutcome: Outcome<Value>) {
      if (!controller.signal.aborted) {
        setOutcome(newOutcome);
      }
    }
    computeValue(controller.signal).then(
      value => storeOutcome({ computeValue, value }),
      (error: unknown) => storeOutcome({ computeValue, error }),
    );
    return () => controller.abort();
  }, [computeValue]);

  if (outcome?.computeValue !== computeValue) {
    return undefined;
  }
  if ('error' in outcome) {
    throw outcome.error;
  }
  return outcome.value;
}
