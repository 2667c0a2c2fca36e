import { createContext, useContext } from 'react';

/** A context and a hook that reads it. The hook throws when no provider is above it. */
export function createRequiredContext<Value>(name: string) {
  const Context = createContext<Value | null>(null);

  function useRequiredValue(): Value {
    const value = useContext(Context);
    if (value === null) {
      throw new Error(`No provider for ${name}`);
    }
    return value;
  }

  return [Context, useRequiredValue] as const;
}
