import { createContext, useContext } from 'react';
import { useStore } from 'zustand';
import type { ServerConfig } from '../services/api/generated';
import type { Services } from '../services/types';
import type { AppStore } from '../store/appStore';

export const AppContext = createContext<AppStore | null>(null);

export function useApp(): AppStore {
  const app = useContext(AppContext);
  if (!app) throw new Error('useApp requires an AppContext ancestor.');
  return app;
}

export function useServices(): Services {
  return useApp().services;
}

export function useIsOnline(): boolean {
  return useStore(useApp().runtime, (state) => state.isOnline);
}

/** The latest configuration that this phone has received, or null if it has received none. */
export function useServerConfig(): ServerConfig | null {
  return useStore(useApp().device, (state) => state.serverConfig);
}
