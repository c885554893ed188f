import type { Asset, Position } from '@fault-tracker/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';

import { Button, Column, IconButton, Row, TitleBlock } from '@/core/components';
import { useCurrentAlarms } from '@/core/sync';
import { dotted, useFormat } from '@/core/translations';
import { AlarmRow } from '@/features/alarms/presentation/alarm-row';
import {
  navigateTo,
  openAsset,
} from '@/features/assets/presentation/open-asset';
import { metresBetween } from '@/features/location/domain/bearing';

const useAlarmsOf = ({ id }: Asset) =>
  useCurrentAlarms().filter((alarm) => alarm.assetId === id);

interface AssetCardProps {
  asset: Asset;
  user: Position | undefined;
  onClose: () => void;
}

/** What and where, the worst alarm, and the way on. */
export function AssetCard({ asset, user, onClose }: AssetCardProps) {
  const { t } = useTranslation(['map', 'common']);
  const format = useFormat();
  const [worst] = useAlarmsOf(asset);
  return (
    <Column gap="sm">
      <Column>
        <TitleBlock
          title={asset.name}
          subtitle={dotted(
            t(`common:assetStatus.${asset.status}`),
            asset.kmPost !== null && format.kmPost(asset.kmPost),
            user &&
              t('away', {
                distance: format.distance(metresBetween(user, asset)),
              }),
          )}
          action={<IconButton icon={X} label={t('close')} onPress={onClose} />}
        />
        {worst && <AlarmRow ofAsset alarm={worst} />}
      </Column>
      <Row align="stretch">
        <Button
          fill
          icon={Navigation}
          label={t('common:action.navigate')}
          onPress={() => navigateTo(asset.id)}
        />
        <Button
          fill
          variant="secondary"
          label={t('common:action.details')}
          onPress={() => openAsset(asset.id)}
        />
      </Row>
    </Column>
  );
}

export function FurtherAlarms({ asset }: { asset: Asset }) {
  return useAlarmsOf(asset)
    .slice(1)
    .map((alarm) => <AlarmRow key={alarm.id} ofAsset alarm={alarm} />);
}
