import { sql } from 'drizzle-orm';

import { defineRoute } from '../../core/routes';
import type { Dependencies } from '../../dependencies';

export const healthRoutes = [
  defineRoute(
    {
      operationId: 'checkLiveness',
      summary: 'Answer while the process runs. The app probes it with HEAD.',
      method: 'get',
      path: '/health',
      access: 'public',
    },
    () => Promise.resolve(),
  ),

  defineRoute(
    {
      operationId: 'checkReadiness',
      summary: 'Answer 503 while the database is unreachable',
      method: 'get',
      path: '/health/ready',
      access: 'public',
    },
    (_input, { database }: Dependencies) => database.execute(sql`select 1`),
  ),
];
