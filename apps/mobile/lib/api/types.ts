import type { components } from './generated/schema';

type Schemas = components['schemas'];

export type Account = Schemas['Account'];
export type AssistantMessage = Schemas['AssistantMessage'];
export type AssistantResult = Schemas['AssistantResult'];
export type Birthday = Schemas['Birthday'];
export type Candidate = Schemas['Candidate'];
export type CardSubmission = Schemas['CardSubmission'];
export type Change = Schemas['Change'];
export type ChangeResult = Schemas['ChangeResult'];
export type Contact = Schemas['Contact'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type IntroSuggestion = Schemas['IntroSuggestion'];
export type Locale = Schemas['Locale'];
export type Need = Schemas['Need'];
export type Note = Schemas['Note'];
export type Operation = Schemas['Operation'];
export type OwnCard = Schemas['OwnCard'];
export type OwnCardFields = Schemas['OwnCardFields'];
export type RecordType = Schemas['RecordType'];
export type ServerFeatures = Schemas['ServerFeatures'];
export type Session = Schemas['Session'];
export type SyncPage = Schemas['SyncPage'];
export type Task = Schemas['Task'];

export type NeedKind = Need['kind'];
export type RecordOf<Type extends RecordType> = SyncPage['records'][Type][number];
export type FieldsOf<Type extends RecordType> = Omit<RecordOf<Type>, 'id' | 'updatedAt'>;
