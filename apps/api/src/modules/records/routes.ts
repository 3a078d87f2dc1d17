import { z } from 'zod';

import { defineRoute, type Route } from '../../core/routes';
import type { Dependencies } from '../../dependencies';
import { pullQuerySchema } from '../sync/schemas';
import { listRecords } from './repository';
import { type Resource, RESOURCES } from './resources';
import { ownCardEditsSchema, recordSchemas } from './schemas';
import { getRecord, writeRecord } from './service';

function defineResourceRoutes(resource: Resource): Route<Dependencies>[] {
  const { type, path, singularName, pluralName, createSchema, updateSchema, isDeletable } = resource;
  const recordSchema: z.ZodType = recordSchemas[type];
  const idSchema: z.ZodType<string> = recordSchemas[type].shape.id;
  const collection = { path, access: 'owner' } as const;
  const item = { path: `${path}/{id}`, access: 'owner', params: z.object({ id: idSchema }) } as const;

  const listRoute = defineRoute(
    {
      ...collection,
      operationId: `list${pluralName}`,
      summary: `List ${type} records in id order; \`after\` is the last id of the previous page`,
      method: 'get',
      query: pullQuerySchema.extend({ after: idSchema.optional() }),
      response: z.array(recordSchema),
    },
    ({ ownerId, query }, { database }: Dependencies) => listRecords(database, ownerId, type, query),
  );

  const getRoute = defineRoute(
    {
      ...item,
      operationId: `get${singularName}`,
      summary: `Read one ${type} record`,
      method: 'get',
      response: recordSchema,
    },
    ({ ownerId, params }, { database }: Dependencies) => getRecord(database, ownerId, type, params.id),
  );

  const createRoute =
    createSchema &&
    defineRoute(
      {
        ...collection,
        operationId: `create${singularName}`,
        summary: `Create one ${type} record; an existing id changes nothing`,
        method: 'post',
        body: z.object({ ...createSchema.shape, id: idSchema }),
        response: recordSchema,
      },
      async ({ ownerId, body: { id, ...fields } }, dependencies: Dependencies) => {
        await writeRecord(dependencies, ownerId, { action: 'create', type, id, fields });
        return getRecord(dependencies.database, ownerId, type, id);
      },
    );

  const updateRoute =
    updateSchema &&
    defineRoute(
      {
        ...item,
        operationId: `update${singularName}`,
        summary: `Change the given fields of one ${type} record`,
        method: 'patch',
        body: updateSchema,
        response: recordSchema,
      },
      async ({ ownerId, params: { id }, body }, dependencies: Dependencies) => {
        await writeRecord(dependencies, ownerId, { action: 'update', type, id, fields: body });
        return getRecord(dependencies.database, ownerId, type, id);
      },
    );

  const deleteRoute =
    isDeletable &&
    defineRoute(
      { ...item, operationId: `delete${singularName}`, summary: `Delete one ${type} record`, method: 'delete' },
      ({ ownerId, params: { id } }, dependencies: Dependencies) =>
        writeRecord(dependencies, ownerId, { action: 'delete', type, id }),
    );

  return [listRoute, getRoute, createRoute, updateRoute, deleteRoute].filter((route) => !!route);
}

const ownCardContract = { path: '/own-card', access: 'owner', response: recordSchemas.ownCard } as const;

export const recordRoutes = [
  ...RESOURCES.flatMap(defineResourceRoutes),

  defineRoute(
    { ...ownCardContract, operationId: 'getOwnCard', summary: 'Read the own card', method: 'get' },
    ({ ownerId }, { database }: Dependencies) => getRecord(database, ownerId, 'ownCard', ownerId),
  ),

  defineRoute(
    {
      ...ownCardContract,
      operationId: 'updateOwnCard',
      summary: 'Change the given fields of the own card',
      method: 'patch',
      body: ownCardEditsSchema,
    },
    async ({ ownerId, body }, dependencies: Dependencies) => {
      await writeRecord(dependencies, ownerId, { action: 'update', type: 'ownCard', id: ownerId, fields: body });
      return getRecord(dependencies.database, ownerId, 'ownCard', ownerId);
    },
  ),
];
