import type { Route } from './core/routes';
import type { Dependencies } from './dependencies';
import { healthRoutes } from './modules/health/routes';

export const routes: Route<Dependencies>[] = [healthRoutes].flat();
