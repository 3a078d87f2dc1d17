import type { z } from 'zod';

import * as schemas from './schemas';

/** A record type's REST collection. Every resource can be listed and read. */
export interface Resource {
  type: schemas.RecordType;
  path: string;
  singularName: string;
  pluralName: string;
  createSchema?: z.ZodObject;
  updateSchema?: z.ZodObject;
  isDeletable?: boolean;
}

export const RESOURCES: Resource[] = [
  {
    type: 'contact',
    path: '/contacts',
    singularName: 'Contact',
    pluralName: 'Contacts',
    createSchema: schemas.contactFieldsSchema,
    updateSchema: schemas.contactEditsSchema,
    isDeletable: true,
  },
  {
    type: 'note',
    path: '/notes',
    singularName: 'Note',
    pluralName: 'Notes',
    createSchema: schemas.noteFieldsSchema,
    updateSchema: schemas.noteEditsSchema,
    isDeletable: true,
  },
  {
    type: 'need',
    path: '/needs',
    singularName: 'Need',
    pluralName: 'Needs',
    createSchema: schemas.needFieldsSchema,
    updateSchema: schemas.needEditsSchema,
    isDeletable: true,
  },
  {
    type: 'task',
    path: '/tasks',
    singularName: 'Task',
    pluralName: 'Tasks',
    createSchema: schemas.taskFieldsSchema,
    updateSchema: schemas.taskEditsSchema,
    isDeletable: true,
  },
  {
    type: 'introSuggestion',
    path: '/intro-suggestions',
    singularName: 'IntroSuggestion',
    pluralName: 'IntroSuggestions',
    createSchema: schemas.introSuggestionFieldsSchema,
    updateSchema: schemas.introSuggestionEditsSchema,
  },
  {
    type: 'cardSubmission',
    path: '/card-submissions',
    singularName: 'CardSubmission',
    pluralName: 'CardSubmissions',
    updateSchema: schemas.cardSubmissionEditsSchema,
  },
  {
    type: 'message',
    path: '/messages',
    singularName: 'Message',
    pluralName: 'Messages',
    createSchema: schemas.messageFieldsSchema,
    isDeletable: true,
  },
  {
    type: 'feedback',
    path: '/feedback',
    singularName: 'Feedback',
    pluralName: 'Feedback',
    createSchema: schemas.feedbackFieldsSchema,
  },
];
