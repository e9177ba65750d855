import type { Api } from './api';

/** Runs a job at start and then again after each pause, for as long as the service is up. */
export function repeatWhileServing(api: Api, pauseMs: number, job: () => Promise<void>): void {
  let timer: NodeJS.Timeout | undefined;
  let running: Promise<void> | undefined;
  let closing = false;

  function run(): void {
    running = job()
      .catch((error: unknown) =>
        api.log.warn({ err: error }, 'A scheduled job failed and will run again'),
      )
      .finally(() => {
        if (!closing) timer = setTimeout(run, pauseMs).unref();
      });
  }

  api.addHook('onListen', async () => run());
  api.addHook('onClose', async () => {
    closing = true;
    clearTimeout(timer);
    await running;
  });
}
