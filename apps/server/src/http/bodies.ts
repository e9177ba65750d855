import type { Api } from './api';
import { Refusal } from './refusal';

/** Bodies are JSON. An empty one counts as none, whichever type the client's library stamped on it. */
export function readJsonBodies(api: Api): void {
  // The schemas drop every key that they do not know, `__proto__` too.
  const parseJson = api.getDefaultJsonParser('ignore', 'ignore');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, text, done) => {
      if (text === '') done(null);
      else void parseJson(request, text, done);
    },
  );
  api.addContentTypeParser('*', (request, _body, done) => {
    const { 'content-length': length = '0', 'transfer-encoding': encoding } = request.headers;
    done(length === '0' && !encoding ? null : new Refusal('unsupported_type'));
  });
}
