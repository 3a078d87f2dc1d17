import cors from 'cors';
import express from 'express';

import { loadConfig } from '../src/core/config';
import { openDatabase } from '../src/core/database';
import { startListener } from '../src/core/listener';
import { createLogger } from '../src/core/logger';
import { runEntryPoint } from '../src/core/startup';
import type { Dependencies } from '../src/dependencies';
import { createDiskFileStore } from '../src/gateways/fileStore';
import type { Mail } from '../src/gateways/mailer';
import { createPassSigner } from '../src/gateways/passSigner';
import { serveUntilShutdown } from '../src/lifecycle';
import { createAiChain } from '../src/modules/ai/chain';
import { resolvePackagePath } from '../src/paths';
import { buildServer } from '../src/server';
import { createDatabaseIfAbsent, DEFAULT_DATABASE_URL } from './databases';
import { ensureDemoAccount } from './demo/accounts';
import { DEMO_EMAIL } from './demo/content';
import { fakeFeedbackRoute } from './fakeFeedbackRoute';
import { createMailCatcher, parseSignInMail } from './mailCatcher';
import { createSelfSignedPassOptions } from './passCertificate';
import { createDevRouter } from './routes';

const LOOPBACK_HOST = '127.0.0.1';
const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

function printSignInMail(mail: Mail): void {
  const { link, code } = parseSignInMail(mail);
  console.log(`Sign-in mail to ${mail.to}: code ${code}, link ${link}`);
}

await runEntryPoint(async () => {
  const config = loadConfig({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    PUBLIC_URL: `http://${LOOPBACK_HOST}:${process.env.PORT || 4000}`,
    LOG_LEVEL: 'warn',
    SIGN_IN_MAILS_PER_ADDRESS_PER_HOUR: '10000',
    SIGN_IN_REQUESTS_PER_IP_PER_HOUR: '10000',
    CARD_SUBMISSIONS_PER_IP_PER_HOUR: '10000',
    ...process.env,
  });
  await createDatabaseIfAbsent(config.databaseUrl);

  const logger = createLogger(config.logLevel);
  const mailCatcher = createMailCatcher(printSignInMail);
  const dependencies: Dependencies = {
    config,
    logger,
    mailer: mailCatcher,
    passSigner: createPassSigner(createSelfSignedPassOptions()),
    fileStore: createDiskFileStore(process.env.FILE_STORE_DIRECTORY || resolvePackagePath('.data/files')),
    aiChain: [...createAiChain(process.env), fakeFeedbackRoute],
    getCurrentTime: () => new Date(),
    database: await openDatabase(config, logger),
  };

  await ensureDemoAccount(dependencies, DEMO_EMAIL);

  const app = express().use(
    cors({ origin: LOOPBACK_ORIGIN }),
    createDevRouter(dependencies, mailCatcher),
    buildServer(dependencies),
  );
  const server = await startListener(app, LOOPBACK_HOST, config.port);
  console.log(`Wellmet server: http://${LOOPBACK_HOST}:${config.port} (demo account: ${DEMO_EMAIL})`);

  await serveUntilShutdown(server, dependencies);
});
