import type { Clock } from './clock';
import type { Config } from './config';
import type { Logger } from './log';
import type { Secrets } from './secrets';

/** What every route and job may use. */
export interface Services {
  config: Config;
  clock: Clock;
  secrets: Secrets;
  log: Logger;
}
