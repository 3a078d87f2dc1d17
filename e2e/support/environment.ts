const API_PORT = process.env.E2E_API_PORT ?? '4100';
const APP_PORT = process.env.E2E_APP_PORT ?? '8181';

export const environment = {
  apiPort: API_PORT,
  appPort: APP_PORT,
  apiUrl: `http://127.0.0.1:${API_PORT}`,
  appUrl: `http://localhost:${APP_PORT}`,
};
