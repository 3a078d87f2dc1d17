import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';

import { errorResponseSchema } from './errors';
import type { RouteContract } from './routes';

const BINARY_CONTENT = { schema: { type: 'string', format: 'binary' } } as const;

function describeRequestBody(contract: RouteContract): NonNullable<RouteConfig['request']>['body'] {
  const { body, documentedBody, requestMediaTypes } = contract;
  if (body) return { required: true, content: { 'application/json': { schema: documentedBody ?? body } } };
  if (!requestMediaTypes) return undefined;
  return { required: true, content: Object.fromEntries(requestMediaTypes.map((type) => [type, BINARY_CONTENT])) };
}

function describeSuccess({ response, documentedResponse, responseMediaType }: RouteContract): RouteConfig['responses'] {
  const schema = response ?? documentedResponse;
  if (schema) return { 200: { description: 'Success', content: { 'application/json': { schema } } } };
  if (responseMediaType) return { 200: { description: 'Success', content: { [responseMediaType]: BINARY_CONTENT } } };
  return { 204: { description: 'Success' } };
}

export function buildOpenApiDocument(contracts: RouteContract[]): object {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });

  for (const contract of contracts) {
    registry.registerPath({
      operationId: contract.operationId,
      summary: contract.summary,
      method: contract.method,
      path: contract.path,
      security: contract.access === 'owner' ? [{ session: [] }] : [],
      request: { params: contract.params, query: contract.query, body: describeRequestBody(contract) },
      responses: {
        ...describeSuccess(contract),
        default: { description: 'Error', content: { 'application/json': { schema: errorResponseSchema } } },
      },
    });
  }

  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Wellmet API', version: '1.0.0' },
  });
}
