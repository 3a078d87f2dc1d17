import { z } from 'zod';

import { defineRoute } from '../../core/routes';
import type { Dependencies } from '../../dependencies';
import {
  aiRouteNameSchema,
  draftFeedbackInputSchema,
  draftFeedbackOutputSchema,
  extractCaptureInputSchema,
  extractCaptureOutputSchema,
  interpretMessageInputSchema,
  interpretMessageOutputSchema,
  selectContactsInputSchema,
  selectContactsOutputSchema,
} from './schemas';
import { runAiOperation } from './service';

export const aiRoutes = [
  defineRoute(
    {
      operationId: 'extractCapture',
      summary: 'Extract the person, needs, facts and task from a capture',
      method: 'post',
      path: '/ai/extract-capture',
      access: 'owner',
      body: extractCaptureInputSchema,
      response: z.object({ route: aiRouteNameSchema, output: extractCaptureOutputSchema }),
    },
    ({ ownerId, body }, dependencies: Dependencies) =>
      runAiOperation(dependencies, ownerId, (route) => route.extractCapture?.(body)),
  ),
  defineRoute(
    {
      operationId: 'interpretMessage',
      summary: 'Tell a question from something to record, and suggest search terms',
      method: 'post',
      path: '/ai/interpret-message',
      access: 'owner',
      body: interpretMessageInputSchema,
      response: z.object({ route: aiRouteNameSchema, output: interpretMessageOutputSchema }),
    },
    ({ ownerId, body }, dependencies: Dependencies) =>
      runAiOperation(dependencies, ownerId, (route) => route.interpretMessage?.(body)),
  ),
  defineRoute(
    {
      operationId: 'selectContacts',
      summary: 'Choose the candidates that answer a question',
      method: 'post',
      path: '/ai/select-contacts',
      access: 'owner',
      body: selectContactsInputSchema,
      response: z.object({ route: aiRouteNameSchema, output: selectContactsOutputSchema }),
    },
    ({ ownerId, body }, dependencies: Dependencies) =>
      runAiOperation(dependencies, ownerId, (route) => route.selectContacts?.(body)),
  ),
  defineRoute(
    {
      operationId: 'draftFeedback',
      summary: 'Rewrite feedback as a clear suggestion',
      method: 'post',
      path: '/ai/draft-feedback',
      access: 'owner',
      body: draftFeedbackInputSchema,
      response: z.object({ route: aiRouteNameSchema, output: draftFeedbackOutputSchema }),
    },
    ({ ownerId, body }, dependencies: Dependencies) =>
      runAiOperation(dependencies, ownerId, (route) => route.draftFeedback?.(body)),
  ),
];
