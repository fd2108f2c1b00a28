import { createContext, useContext } from 'react';
import type { BuildSettings, Services } from '../services';
import type { Runtime } from '../sync/runtime';

interface AppRuntime extends Runtime {
  settings: BuildSettings;
}

export const RuntimeContext = createContext<AppRuntime | null>(null);

export function useRuntime(): AppRuntime {
  const runtime = useContext(RuntimeContext);
  if (!runtime) {
    throw new Error('This component must be rendered inside <App>.');
  }
  return runtime;
}

export const useServices = (): Services => useRuntime().services;
