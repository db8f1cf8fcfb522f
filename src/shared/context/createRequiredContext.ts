import { createContext, useContext } from 'react';

/** Returns a provider, and a hook that throws outside that provider. */
export function createRequiredContext<Value>(providerName: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredContext(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`This component must be rendered inside ${providerName}`);
    }
    return value;
  }

  return [Context.Provider, useRequiredContext] as const;
}
