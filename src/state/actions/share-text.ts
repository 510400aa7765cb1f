import { TOASTS } from '../../text/toasts.ts';
import type { App } from '../app.ts';
import { showToast } from './show-toast.ts';

export async function shareText(app: App, text: string): Promise<void> {
  const outcome = await app.ports.sharer.shareText(text);
  if (outcome === 'copied') showToast(app, TOASTS.copied);
  if (outcome === 'failed') showToast(app, TOASTS.shareFailed);
}
