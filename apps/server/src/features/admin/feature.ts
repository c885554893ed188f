import type { Feature } from '../../core/feature';
import { assetRoutes } from './assets';
import { feedRoutes } from './feed';
import { feedbackRoute } from './feedback';
import { passwordLinkRoutes } from './password-links';
import { settingsRoutes } from './settings';
import { userRoutes } from './users';

export const adminFeature: Feature = {
  routes: [
    ...userRoutes,
    ...passwordLinkRoutes,
    ...settingsRoutes,
    ...assetRoutes,
    ...feedRoutes,
    feedbackRoute,
  ],
};
