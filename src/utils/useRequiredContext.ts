import { useContext, type Context } from 'react';

export function useRequiredContext<T>(context: Context<T | null>, contextName: string): T {
  const value = useContext(context);
  if (value === null) throw new Error(`context has no provider: contextName=${contextName}`);
  return value;
}
