import { pipeline } from 'node:stream/promises';

import { defineRoute } from '../../core/routes';
import type { Dependencies } from '../../dependencies';
import { accountSchema } from '../auth/schemas';
import { getAccount } from '../auth/users';
import { VCARD_MEDIA_TYPE } from '../card/vcard';
import { exportArchive, exportContacts } from './export';
import { accountEditsSchema, deleteAccount, updateAccount } from './service';

export const accountRoutes = [
  defineRoute(
    {
      operationId: 'getAccount',
      summary: 'Read the account',
      method: 'get',
      path: '/account',
      access: 'owner',
      response: accountSchema,
    },
    ({ ownerId }, { database }: Dependencies) => getAccount(database, ownerId),
  ),

  defineRoute(
    {
      operationId: 'updateAccount',
      summary: 'Change the language or the own key requirement',
      method: 'patch',
      path: '/account',
      access: 'owner',
      body: accountEditsSchema,
      response: accountSchema,
    },
    ({ ownerId, body }, { database }: Dependencies) => updateAccount(database, ownerId, body),
  ),

  defineRoute(
    {
      operationId: 'deleteAccount',
      summary: 'Delete the account with its records, images and sessions',
      method: 'delete',
      path: '/account',
      access: 'owner',
    },
    ({ ownerId }, dependencies: Dependencies) => deleteAccount(dependencies, ownerId),
  ),

  defineRoute(
    {
      operationId: 'exportContacts',
      summary: 'Download all contacts as one vCard file',
      method: 'get',
      path: '/account/export/contacts',
      access: 'owner',
      responseMediaType: VCARD_MEDIA_TYPE,
    },
    async ({ ownerId, response }, { database }: Dependencies) => {
      const vcards = await exportContacts(database, ownerId);
      response.attachment('wellmet-contacts.vcf').type(VCARD_MEDIA_TYPE).send(vcards);
    },
  ),

  defineRoute(
    {
      operationId: 'exportArchive',
      summary: 'Download a zip file with all records as JSON and all images',
      method: 'get',
      path: '/account/export/archive',
      access: 'owner',
      responseMediaType: 'application/zip',
    },
    async ({ ownerId, response }, dependencies: Dependencies) => {
      const archive = await exportArchive(dependencies, ownerId);
      await pipeline(archive, response.attachment('wellmet-archive.zip'));
    },
  ),
];
