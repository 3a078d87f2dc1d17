import type { Logger } from 'pino';

import type { Config } from './core/config';
import type { Database } from './core/database';
import type { AppleGateway } from './gateways/apple';
import type { FileStore } from './gateways/fileStore';
import type { Mailer } from './gateways/mailer';
import type { PassSigner } from './gateways/passSigner';
import type { AiRoute } from './modules/ai/aiRoute';

/** Everything that an entry point passes to `buildServer`. */
export interface Dependencies {
  config: Config;
  database: Database;
  logger: Logger;
  mailer: Mailer;
  apple?: AppleGateway;
  passSigner?: PassSigner;
  fileStore: FileStore;
  /** Tried in order until one answers. */
  aiChain: AiRoute[];
  getCurrentTime(): Date;
}
