import type { Request, Response } from 'express';
import type { z } from 'zod';

import { parseInput } from './errors';

type InferInput<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

/** The part of a route that `openapi.json` documents. */
export interface RouteContract {
  operationId: string;
  summary: string;
  method: 'get' | 'post' | 'put' | 'patch' | 'delete';
  /** In OpenAPI form, such as `/contacts/{id}`. */
  path: string;
  /** `owner` requires a Bearer session. */
  access: 'public' | 'owner';
  params?: z.ZodObject;
  query?: z.ZodObject;
  /** Schema of a JSON request body. */
  body?: z.ZodType;
  /** Documented in place of `body`, for a handler that validates the body's items one by one. */
  documentedBody?: z.ZodType;
  /** Media types of a request body that is not JSON. */
  requestMediaTypes?: string[];
  /** Schema of a JSON response. Without it and `responseMediaType`, the route answers 204. */
  response?: z.ZodType;
  /** Media type of a response that the handler writes itself. */
  responseMediaType?: string;
  /** Schema of the JSON that the handler writes itself. */
  documentedResponse?: z.ZodType;
}

interface RouteInput<Contract extends RouteContract> {
  ownerId: Contract['access'] extends 'owner' ? string : undefined;
  params: InferInput<Contract['params']>;
  query: InferInput<Contract['query']>;
  body: InferInput<Contract['body']>;
  request: Request;
  response: Response;
}

type RouteOutput<Contract extends RouteContract> = Contract['response'] extends z.ZodType
  ? z.output<Contract['response']>
  : unknown;

export interface Route<Dependencies> {
  contract: RouteContract;
  respond(request: Request, response: Response, ownerId: string | undefined, dependencies: Dependencies): Promise<void>;
}

/** Joins a contract and its handler, so that validation and `openapi.json` come from the same schemas. */
export function defineRoute<const Contract extends RouteContract, Dependencies>(
  contract: Contract,
  handleRequest: (input: RouteInput<Contract>, dependencies: Dependencies) => Promise<RouteOutput<Contract>>,
): Route<Dependencies> {
  return {
    contract,
    async respond(request, response, ownerId, dependencies) {
      const input = {
        ownerId,
        params: contract.params && parseInput(contract.params, request.params),
        query: contract.query && parseInput(contract.query, request.query),
        body: contract.body && parseInput(contract.body, request.body),
        request,
        response,
      } as RouteInput<Contract>;

      const output = await handleRequest(input, dependencies);

      if (contract.response) response.json(output);
      else if (!contract.responseMediaType) response.status(204).end();
    },
  };
}
