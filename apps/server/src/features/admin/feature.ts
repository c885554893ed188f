import type { Feature } from '../../core/feature';
import { assetRoutes } from './assets';
import { feedRoutes } from './feed';
import { feedbackRoute } from './feedback';
import { settingsRoutes } from './settings';
import { userRoutes } from './users';

export const adminFeature: Feature = {
  routes: [
    ...userRoutes,
    ...settingsRoutes,
    ...assetRoutes,
    ...feedRoutes,
    feedbackRoute,
  ],
};
