import { loadConfig, parseEnvironment } from './core/config';
import { openDatabase } from './core/database';
import { startListener } from './core/listener';
import { createLogger } from './core/logger';
import { runEntryPoint } from './core/startup';
import type { Dependencies } from './dependencies';
import { loadAppleGateway } from './gateways/apple';
import { createDiskFileStore, fileStoreEnvironmentSchema } from './gateways/fileStore';
import { createSmtpMailer, smtpEnvironmentSchema } from './gateways/mailer';
import { loadPassSigner } from './gateways/passSigner';
import { serveUntilShutdown } from './lifecycle';
import { createAiChain } from './modules/ai/chain';
import { buildServer } from './server';

await runEntryPoint(async () => {
  const config = loadConfig(process.env);
  const logger = createLogger(config.logLevel);
  const dependencies: Dependencies = {
    config,
    logger,
    mailer: createSmtpMailer(parseEnvironment(smtpEnvironmentSchema, process.env)),
    apple: loadAppleGateway(process.env),
    passSigner: loadPassSigner(process.env),
    fileStore: createDiskFileStore(parseEnvironment(fileStoreEnvironmentSchema, process.env).FILE_STORE_DIRECTORY),
    aiChain: createAiChain(process.env),
    getCurrentTime: () => new Date(),
    database: await openDatabase(config, logger),
  };

  const server = await startListener(buildServer(dependencies), config.host, config.port);
  logger.info({ address: server.address() }, 'Listening');

  await serveUntilShutdown(server, dependencies);
});
