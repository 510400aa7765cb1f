import type { App } from '../app.ts';
import { toastAtom } from '../atoms/toast.ts';

export function showToast({ store }: App, message: string): void {
  store.set(toastAtom, { message });
}
