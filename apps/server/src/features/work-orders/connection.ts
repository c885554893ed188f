import type { MmsInput, MmsSettings } from '@fault-tracker/contract/admin';

import { isHostAllowed, outboundHttp } from '../../core/outbound-http';
import { invalidField } from '../../core/problem';
import type { Reader } from '../../core/scope/reader';
import type { Writer } from '../../core/scope/writer';
import type { Services } from '../../core/services';
import { organisations } from '../organisations/tables';
import {
  type MaintenanceSystem,
  WorkOrderFailure,
} from './systems/maintenance-system';
import { maximo } from './systems/maximo';
import { sap } from './systems/sap';
import { maintenanceSystems } from './tables';

type Connection = Omit<typeof maintenanceSystems.$inferSelect, 'orgId'>;
type ConnectionServices = Pick<Services, 'config' | 'secrets'>;

export const readConnection = (scope: Reader) => scope.find(maintenanceSystems);

export async function readSettings(scope: Reader): Promise<MmsSettings> {
  return (await readConnection(scope))?.settings ?? { type: 'none' };
}

/** Names the set of orders that a connection reaches. */
export const systemIdOf = (settings: Connection['settings']) =>
  [
    settings.baseUrl,
    settings.type === 'adapterA' ? settings.siteId : settings.client,
  ]
    .filter(Boolean)
    .join(' ');

/** Checks an administrator's input, and fills in the stored secret. */
export async function connectionFrom(
  scope: Reader,
  { config, secrets }: ConnectionServices,
  input: MmsInput,
): Promise<Connection | undefined> {
  if (input.type === 'none') return undefined;
  if (!isHostAllowed(input.baseUrl, config.mmsAllowedHosts)) {
    throw invalidField(
      'baseUrl',
      "This host is not in MMS_ALLOWED_HOSTS; ask the server's operator to add it",
    );
  }
  const { settings, secret, field } = withoutSecret(input);
  if (secret) return { settings, encryptedSecret: secrets.encrypt(secret) };

  // A stored secret is never sent to an address that it was not given for.
  const stored = await readConnection(scope);
  if (
    stored?.settings.type !== settings.type ||
    stored.settings.baseUrl !== settings.baseUrl
  ) {
    throw invalidField(field, 'Required for a new system or address');
  }
  return { settings, encryptedSecret: stored.encryptedSecret };
}

function withoutSecret(input: Exclude<MmsInput, { type: 'none' }>) {
  if (input.type === 'adapterA') {
    const { apiKey: secret, ...settings } = input;
    return { settings, secret, field: 'apiKey' };
  }
  const { password: secret, ...settings } = input;
  return { settings, secret, field: 'password' };
}

export async function setMaintenanceSystem(
  tx: Writer,
  services: ConnectionServices,
  input: MmsInput,
): Promise<MmsSettings> {
  const connection = await connectionFrom(tx, services, input);
  await tx.delete(maintenanceSystems, undefined);
  if (connection) await tx.insert(maintenanceSystems, connection);
  await tx.update(organisations, undefined, { mmsType: input.type });
  return readSettings(tx);
}

/** Throws a {@link WorkOrderFailure} when there is nothing to connect to. */
export function connect(
  connection: Connection | undefined,
  { config, secrets }: ConnectionServices,
  signal?: AbortSignal,
): MaintenanceSystem & { id: string } {
  if (!connection) throw new WorkOrderFailure('not_configured');
  let secret;
  try {
    secret = secrets.decrypt(connection.encryptedSecret);
  } catch {
    throw new WorkOrderFailure(
      'not_configured',
      "The server's secret key changed; enter the credentials again",
    );
  }
  const http = outboundHttp({
    allowedHosts: config.mmsAllowedHosts,
    timeoutMs: config.mmsTimeoutMs,
    signal,
  });
  const { settings } = connection;
  const system =
    settings.type === 'adapterA'
      ? maximo(settings, secret, http)
      : sap(settings, secret, http);
  return { ...system, id: systemIdOf(settings) };
}
