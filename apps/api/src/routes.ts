import type { Route } from './core/routes';
import type { Dependencies } from './dependencies';
import { accountRoutes } from './modules/account/routes';
import { aiRoutes } from './modules/ai/routes';
import { authRoutes } from './modules/auth/routes';
import { cardRoutes } from './modules/card/routes';
import { featureRoutes } from './modules/features/routes';
import { healthRoutes } from './modules/health/routes';
import { imageRoutes } from './modules/images/routes';
import { recordRoutes } from './modules/records/routes';
import { syncRoutes } from './modules/sync/routes';

export const routes: Route<Dependencies>[] = [
  healthRoutes,
  featureRoutes,
  authRoutes,
  accountRoutes,
  cardRoutes,
  syncRoutes,
  recordRoutes,
  imageRoutes,
  aiRoutes,
].flat();
