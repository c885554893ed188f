import {
  APP_LANGUAGES,
  DEFAULT_RESOLUTION_CODES,
  type OrgConfig,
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

export async function readOrgConfig(scope: Reader): Promise<OrgConfig> {
  const {
    orgId,
    name,
    supportPhone,
    supportEmail,
    mmsType,
    languages,
    resolutionCodes,
  } = await scope.get(organisations, undefined, 'Organisation');
  return {
    orgId,
    name,
    supportPhone,
    supportEmail,
    mmsType,
    languages,
    resolutionCodes,
  };
}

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
