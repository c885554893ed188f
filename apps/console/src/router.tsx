import { createBrowserRouter, Navigate } from 'react-router';

import { ImportPage } from './features/asset-import/import-page';
import { AssetsPage } from './features/assets/assets-page';
import { DocumentsPage } from './features/documents/documents-page';
import { FeedPage } from './features/feed/feed-page';
import { FeedbackPage } from './features/feedback/feedback-page';
import { GuidePage } from './features/guides/guide-page';
import { GuidesPage } from './features/guides/guides-page';
import { MaintenanceSystemPage } from './features/settings/maintenance-system-page';
import { SettingsPage } from './features/settings/settings-page';
import { SetPasswordPage } from './features/sign-in/set-password-page';
import { StartPage } from './features/start/start-page';
import { TracksPage } from './features/tracks/tracks-page';
import { UsersPage } from './features/users/users-page';
import { Shell } from './shell';

export const router = createBrowserRouter(
  [
    { path: 'set-password', Component: SetPasswordPage },
    {
      Component: Shell,
      children: [
        { index: true, Component: StartPage },
        { path: 'users', Component: UsersPage },
        // The build keeps its files under /assets.
        { path: 'equipment', Component: AssetsPage },
        { path: 'equipment/import', Component: ImportPage },
        { path: 'equipment/tracks', Component: TracksPage },
        { path: 'guides', Component: GuidesPage },
        { path: 'guides/edit', Component: GuidePage },
        { path: 'documents', Component: DocumentsPage },
        { path: 'feed', Component: FeedPage },
        { path: 'maintenance-system', Component: MaintenanceSystemPage },
        { path: 'settings', Component: SettingsPage },
        { path: 'feedback', Component: FeedbackPage },
        { path: '*', element: <Navigate to="/" replace /> },
      ],
    },
  ],
  { basename: '/console' },
);
