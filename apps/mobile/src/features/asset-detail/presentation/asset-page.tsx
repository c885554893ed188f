import type { Asset } from '@fault-tracker/contract';
import Navigation from 'lucide-react-native/icons/navigation';
import { useTranslation } from 'react-i18next';

import {
  AssetStatusBadge,
  Badge,
  BelowFold,
  Button,
  Page,
  Row,
} from '@/core/components';
import { LogbookSection } from '@/features/logbook/presentation/logbook-section';
import { PointsRiskBadge } from '@/features/points/presentation/risk-badge';

import { AssetRoute } from '@/features/assets/presentation/asset-route';
import { navigateTo } from '@/features/assets/presentation/open-asset';
import { usePlace } from '@/features/assets/presentation/use-place';
import { AssetActions } from './asset-actions';
import { ActiveAlarms, AlarmHistory } from './asset-alarms';
import { AssetDocuments } from './asset-documents';
import { AssetFacts } from './asset-facts';

export function AssetPage() {
  const { t } = useTranslation();
  return <AssetRoute title={t('assetLevel.asset')} page={AssetDetail} />;
}

function AssetDetail({ asset }: { asset: Asset }) {
  const { t } = useTranslation(['assets', 'common']);
  const { id } = asset;
  return (
    <Page
      title={asset.name}
      subtitle={usePlace(asset)}
      footer={
        <Button
          icon={Navigation}
          label={t('common:action.navigate')}
          onPress={() => navigateTo(id)}
        />
      }
    >
      <Row wrap>
        <AssetStatusBadge status={asset.status} />
        <Badge label={t(`common:assetType.${asset.type}`)} />
        {asset.type === 'points' && <PointsRiskBadge assetId={id} />}
        {asset.retired && <Badge label={t('retired')} />}
      </Row>
      <AssetActions asset={asset} />
      <ActiveAlarms assetId={id} />
      <AlarmHistory assetId={id} />
      <BelowFold>
        <AssetDocuments type={asset.type} />
        <LogbookSection assetId={id} />
        <AssetFacts asset={asset} />
      </BelowFold>
    </Page>
  );
}
