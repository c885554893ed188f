import { connectivity } from '@/core/ports/connectivity';
import { defaultServerUrl } from '@/core/ports/default-server-url';
import { deviceClock } from '@/core/ports/device-clock';
import { foreground } from '@/core/ports/foreground';
import { keyValueStore } from '@/core/ports/key-value-store';
import { liveSocket } from '@/core/ports/live-socket';
import { newId } from '@/core/ports/new-id';
import { photoFiles } from '@/core/ports/photo-files';
import { photoPicker } from '@/core/ports/photo-picker';
import { secretStore } from '@/core/ports/secret-store';
import { tabs } from '@/core/ports/tabs';
import { formattersFor, i18n } from '@/core/translations';
import { notifier } from '@/features/alerts/data/device-notifier';
import { push } from '@/features/alerts/data/device-push';
import { pictureFiles } from '@/features/guides/data/device-picture-files';
import { deviceLocation } from '@/features/location/data/device-location';
import { background } from '@/features/unsent/data/device-background';

import type { AppPorts } from './services';

export const createDevicePorts = (): AppPorts => ({
  storage: keyValueStore,
  secrets: secretStore,
  photoFiles,
  photoPicker,
  pictureFiles,
  connectivity,
  clock: deviceClock,
  foreground,
  liveSocket,
  tabs,
  location: deviceLocation,
  push,
  notifier,
  background,
  newId,
  defaultServerUrl,
  describeLostClose: (code) =>
    i18n.t('lostClose', {
      ns: 'sync',
      resolution: formattersFor(i18n.language).resolution(code),
    }),
});
