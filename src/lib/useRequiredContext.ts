import { useContext, type Context } from 'react';

/** Returns the value of `context`, or throws `errorMessage` if it has no provider. */
export function useRequiredContext<Value>(context: Context<Value | null>, errorMessage: string): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(errorMessage);
  }
  return value;
}
