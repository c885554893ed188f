import type { Feature } from '../../core/feature';
import { settingsRoutes } from './settings-routes';

export const workOrdersFeature: Feature = { routes: settingsRoutes };
