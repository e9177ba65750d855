import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';

type Handler = (
  send: () => Promise<AxiosResponse>,
  config: InternalAxiosRequestConfig,
) => Promise<AxiosResponse>;

const realAdapter = axios.getAdapter(axios.defaults.adapter);
let handlers: { path: string; handler: Handler }[] = [];
let sent: InternalAxiosRequestConfig[] = [];

const isTo = (path: string, { url = '' }: InternalAxiosRequestConfig) => url.endsWith(path);

axios.defaults.adapter = (config) => {
  sent.push(config);
  const next = handlers.find(({ path }) => isTo(path, config));
  handlers = handlers.filter((each) => each !== next);
  return next ? next.handler(() => realAdapter(config), config) : realAdapter(config);
};

afterEach(() => {
  handlers = [];
  sent = [];
});

export function requestsTo(path: string) {
  return sent.filter((config) => isTo(path, config));
}

/** Stands between the app and the server for the next request to the path. */
export function interceptNext(path: string, handler: Handler) {
  handlers.push({ path, handler });
}

/** Every request to the paths waits until the returned call. */
export function holdRequests(...paths: string[]) {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  for (const path of paths)
    interceptNext(path, async function hold(send) {
      interceptNext(path, hold);
      await released;
      return send();
    });
  return release;
}

/** The server carries the request out, and its reply never arrives. */
export function loseNextReply(path: string) {
  interceptNext(path, async (send) => {
    await send();
    throw new AxiosError('Network Error');
  });
}

/** The request never reaches the server. Something on the way answers, or nothing does. */
export function stopNextRequest(path: string, status?: number, data?: object) {
  interceptNext(path, async (_send, config) => {
    const response = status ? { status, data, config, headers: {}, statusText: '' } : undefined;
    throw new AxiosError('Stopped', undefined, config, undefined, response);
  });
}
