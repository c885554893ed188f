import { type Alarm, type Asset, isCurrent } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import {
  ASSET_STATUS_LOOKS,
  ASSET_TYPE_ICONS,
  Fact,
  ListRow,
  Section,
} from '@/core/components';
import { dotted, useFormat } from '@/core/translations';
import { openAsset } from '@/features/assets/presentation/open-asset';

import { ClearByHand } from './clear-by-hand';

export function AlarmFacts({
  alarm,
  asset,
}: {
  alarm: Alarm;
  asset: Asset | undefined;
}) {
  const { t } = useTranslation(['alarms', 'common']);
  const format = useFormat();
  return (
    <Section title={t('common:action.details')}>
      {asset && (
        <ListRow
          icon={ASSET_TYPE_ICONS[asset.type]}
          tone={ASSET_STATUS_LOOKS[asset.status].tone}
          title={asset.name}
          subtitle={dotted(
            t(`common:assetType.${asset.type}`),
            t(`common:assetStatus.${asset.status}`),
          )}
          onPress={() => openAsset(asset.id)}
        />
      )}
      {!!alarm.reference && (
        <Fact label={t('detail.reference')} value={alarm.reference} />
      )}
      <Fact label={t('detail.source')} value={t(`detail.${alarm.source}`)} />
      {alarm.occurrences > 1 && (
        <Fact
          label={t('detail.occurrences')}
          value={format.number(alarm.occurrences)}
        />
      )}
      {isCurrent(alarm) && <ClearByHand alarm={alarm} />}
    </Section>
  );
}
