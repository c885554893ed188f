import type { Alarm } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import { APP_VERSION } from '@/core/app-version';
import {
  useAsset,
  useAssetAncestors,
  useOrgConfig,
  useUser,
} from '@/core/sync';
import { dotted, useFormat } from '@/core/translations';

import type { SupportSummary } from '../domain/mail-link';

export function useSupportSummary(
  alarm: Alarm | undefined,
  steps: string[],
): SupportSummary {
  const { t } = useTranslation(['support', 'common']);
  const format = useFormat();
  const user = useUser();
  const organisation = useOrgConfig()?.name;
  const asset = useAsset(alarm?.assetId ?? '');
  const ancestors = useAssetAncestors(alarm?.assetId ?? '');

  const place = dotted(
    ...ancestors
      .filter(({ level }) => level !== 'group')
      .map(({ name }) => name),
    asset?.kmPost != null && format.kmPost(asset.kmPost),
    asset &&
      asset.trackSide !== 'none' &&
      t(`common:trackSide.${asset.trackSide}`),
  );
  const facts = [
    // A fault reported offline has no reference until it is sent.
    ['reference', alarm && (alarm.reference || t('summary.notSent'))],
    ['asset', alarm && dotted(asset?.name, alarm.assetId)],
    ['place', place],
    ['fault', alarm && dotted(alarm.faultCode, alarm.description)],
    ['from', dotted(user.displayName, organisation)],
    ['version', APP_VERSION],
  ] as const;

  return {
    subject: alarm
      ? dotted(alarm.reference, alarm.faultCode, asset?.name)
      : dotted(t('common:appName'), organisation),
    facts: facts.flatMap(([name, value]) =>
      value ? t(`summary.${name}`, { value }) : [],
    ),
    stepsHeading: t('summary.steps'),
    steps: steps.map((line, index) => `${index + 1}. ${line}`),
  };
}
