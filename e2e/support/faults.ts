import type { BrowserContext } from '@playwright/test';

// Chromium's own lines for a refusal, and for a request that the flow cut off.
const REFUSAL_LOG = /^Failed to load resource: the server responded with a status of 4\d\d/;
const CUT_OFF_LOG = /^Failed to load resource: net::ERR_(INTERNET_DISCONNECTED|FAILED)/;

/** Collects console errors, uncaught exceptions and requests that leave our server. */
export function watchForFaults(context: BrowserContext, serverUrl: string, faults: string[]) {
  context.on('weberror', (error) => faults.push(`Uncaught: ${error.error().stack}`));
  context.on('console', (message) => {
    if (message.type() !== 'error') return;
    const [text, { url }] = [message.text(), message.location()];
    const isApiRefusal = REFUSAL_LOG.test(text) && !url.startsWith(`${serverUrl}/app/`);
    if (!isApiRefusal && !CUT_OFF_LOG.test(text)) faults.push(`Console: ${text} (${url})`);
  });
  context.on('request', (request) => {
    const { protocol, origin } = new URL(request.url());
    if (protocol !== 'data:' && origin !== serverUrl)
      faults.push(`Left our server: ${request.url()}`);
  });
}
