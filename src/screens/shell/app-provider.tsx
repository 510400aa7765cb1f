import { Provider } from 'jotai';
import { createContext, use, useEffect, type ReactNode } from 'react';
import type { App } from '../../state/app.ts';
import { startForegroundUpdates } from '../../state/lifecycle.ts';

const AppContext = createContext<App | null>(null);

export function AppProvider({ app, children }: { app: App; children: ReactNode }): ReactNode {
  useEffect(() => startForegroundUpdates(app), [app]);
  return (
    <AppContext value={app}>
      <Provider store={app.store}>{children}</Provider>
    </AppContext>
  );
}

export function useApp(): App {
  const app = use(AppContext);
  if (!app) throw new Error('useApp must be called inside AppProvider');
  return app;
}
