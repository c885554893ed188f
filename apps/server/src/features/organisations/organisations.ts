import {
  APP_LANGUAGES,
  DEFAULT_RESOLUTION_CODES,
  type OrgConfig,
  orgConfigSchema,
} from '@fault-tracker/contract';

import type { Reader } from '../../core/scope/reader';
import type { NewRow, Writer } from '../../core/scope/writer';
import { hashToken, randomToken } from '../../core/secrets';
import { feedKeys, organisations } from './tables';

export type NewOrganisation = Partial<NewRow<typeof organisations>> & {
  name: string;
};

/** Call it in the first write of a scope with a fresh UUID. */
export const createOrganisation = (tx: Writer, values: NewOrganisation) =>
  tx.insert(organisations, {
    languages: [...APP_LANGUAGES],
    resolutionCodes: [...DEFAULT_RESOLUTION_CODES],
    createdAt: tx.now,
    ...values,
  });

export const readOrgConfig = async (scope: Reader): Promise<OrgConfig> =>
  orgConfigSchema.parse(
    await scope.get(organisations, undefined, 'Organisation'),
  );

/** Only a hash is stored, so the key in the result cannot be shown again. */
export async function createFeedKey(
  tx: Writer,
  name: string,
  key = `feed_${randomToken()}`,
) {
  const { id, createdAt } = await tx.insert(feedKeys, {
    name,
    keyHash: hashToken(key),
    createdAt: tx.now,
  });
  return { id, name, createdAt, key };
}
