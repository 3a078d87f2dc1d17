import concurrently from 'concurrently';

const apiPort = process.env.API_PORT ?? '4000';
const appPort = process.env.APP_PORT ?? '8081';

const { result } = concurrently(
  [
    { name: 'server', command: 'npm run dev --silent --prefix apps/api', env: { PORT: apiPort } },
    {
      name: 'app',
      command: `npm run dev --silent --workspace apps/mobile -- --port ${appPort}`,
      env: { EXPO_PUBLIC_API_PORT: apiPort, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    },
  ],
  { killOthersOn: ['failure', 'success'] },
);

// Each process has printed its own reason for stopping.
result.catch(() => (process.exitCode = 1));
