/** Has the browser keep the app, and look for a new release. It allows that only over HTTPS or on localhost. */
export function prepareOfflineStart(): void {
  if (!('serviceWorker' in navigator)) return;
  // With no network it fails, and the next start tries again.
  navigator.serviceWorker
    .register('/app/service-worker.js')
    .then((worker) => worker?.update())
    .catch(() => undefined);
}
