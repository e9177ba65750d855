import { refusalSchema } from '@breakfast/contract/schemas';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Api } from './api';
import { PUBLIC } from './sign-in-check';

const SECURITY: Record<string, Record<string, string[]>[]> = {
  public: [],
  guest: [{}, { token: [] }],
};

export async function serveOpenApi(api: Api): Promise<void> {
  await api.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Breakfast Bar Finder', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
    transform(document) {
      const { schema, route } = document;
      const response = { ...(schema?.response as object | undefined), default: refusalSchema };
      const security = SECURITY[route.config?.access ?? 'token'];
      return jsonSchemaTransform({ ...document, schema: { ...schema, response, security } });
    },
  });
  api.get('/openapi.json', { config: PUBLIC, schema: { hide: true } }, () => api.swagger());
}
