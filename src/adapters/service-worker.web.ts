/** A new worker deletes the previous release's chunks, so a page that runs that release must reload. */
function reloadOnNewRelease(container: ServiceWorkerContainer): void {
  let hasController = container.controller !== null;
  container.addEventListener('controllerchange', () => {
    if (hasController) location.reload();
    hasController = true;
  });
}

/** The browser checks for a new worker on navigation, but an installed app can stay open for weeks. */
function updateOnForeground(container: ServiceWorkerContainer): void {
  document.addEventListener('visibilitychange', async () => {
    if (document.hidden) return;
    const registration = await container.ready;
    // It rejects while offline. The next return to the foreground checks again.
    await registration.update().catch(() => {});
  });
}

/** Registers the worker that scripts/build-web.ts generates. */
export function registerServiceWorker(): void {
  // The dev server has no sw.js, and an insecure origin has no navigator.serviceWorker.
  if (__DEV__ || !('serviceWorker' in navigator)) return;

  reloadOnNewRelease(navigator.serviceWorker);
  updateOnForeground(navigator.serviceWorker);
  // Precaching would otherwise compete with the first screen for bandwidth.
  window.addEventListener('load', () => void navigator.serviceWorker.register('/sw.js'));
}
