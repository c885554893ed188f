import { appLanguageOf } from '@fault-tracker/contract';
import { once } from 'es-toolkit/function/once';

import { i18n } from '@/core/translations';

import { createDevicePorts } from './device-ports';
import { createServices } from './services';

/** The screens and the background task share these, and so one queue and lock. */
export const deviceServices = once(() => {
  const services = createServices(createDevicePorts());
  // In the background there is no screen to set the user's language.
  services.session.whileSignedIn(({ language }) => {
    const { user } = services.sync.view.getState();
    void i18n.changeLanguage(appLanguageOf(user?.language ?? language));
  });
  return services;
});
