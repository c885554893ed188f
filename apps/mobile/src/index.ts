import 'expo-router/entry';

import { background } from '@/features/unsent/data/device-background';
import { deviceServices } from '@/wiring/device-services';

// The system may load the bundle for this task alone, and render no route.
background.defineTask(() => deviceServices().backgroundSending.run());
