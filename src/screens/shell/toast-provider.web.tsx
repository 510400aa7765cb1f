import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { toastAtom } from '../../state/atoms/toast.ts';
import { Deferred } from '../../ui/layout/deferred.tsx';

type ToastLayerModule = typeof import('./toast-layer.tsx');

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      {children}
      <Deferred>
        <LazyToastLayer />
      </Deferred>
    </>
  );
}

function importToastLayer(): Promise<ToastLayerModule | null> {
  return import('./toast-layer.tsx').catch(() => null);
}

/**
 * The toast library and its dependencies are a third of the JavaScript, so they are a separate chunk.
 * It is fetched after the first screen, because a toast is often about being offline. Each toast retries.
 */
function LazyToastLayer(): ReactNode {
  const latestToast = useAtomValue(toastAtom);
  const [layerModule, setLayerModule] = useState<ToastLayerModule | null>(null);
  useEffect(() => void importToastLayer().then(setLayerModule), [latestToast]);
  return layerModule && latestToast && <layerModule.ToastLayer />;
}
