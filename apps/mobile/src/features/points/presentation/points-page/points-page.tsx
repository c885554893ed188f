import type { Asset } from '@fault-tracker/contract';
import { lazy, Suspense, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BelowFold, Page, SegmentedControl } from '@/core/components';
import { useServerQuery } from '@/core/sync';
import { AssetRoute } from '@/features/assets/presentation/asset-route';
import { useServices } from '@/wiring';

import { LoadFailure } from '../load-failure';
import { Figures } from './figures';
import { Prediction } from './prediction';

const Throws = lazy(() => import('./throws'));

const PERIOD_DAYS = [7, 30, 90, 365];

function PointsAnalysis({ asset }: { asset: Asset }) {
  const { t } = useTranslation(['points', 'common']);

  const { points } = useServices();
  const [days, setDays] = useState(30);
  const { data, failure, isFetching, refetch } = useServerQuery(
    ['points', asset.id, days],
    () => points.analyse(asset.id, days),
  );
  // It is the same for every period, so it stays while another one loads.
  const [prediction, setPrediction] = useState(data?.prediction);
  if (data && data.prediction !== prediction) setPrediction(data.prediction);

  return (
    <Page
      title={t('title')}
      subtitle={asset.name}
      loading={isFetching}
      onRefresh={refetch}
    >
      {prediction !== undefined && <Prediction prediction={prediction} />}
      <SegmentedControl
        label={t('period')}
        value={days}
        onChange={setDays}
        options={PERIOD_DAYS.map((value) => ({
          value,
          label: t('common:unit.days', { count: value }),
        }))}
      />
      {data && <Figures kpis={data.kpis} />}
      {/* Rendered before the data is here, so that its code loads meanwhile. */}
      <Suspense>
        <BelowFold>
          <Throws analysis={data} />
        </BelowFold>
      </Suspense>
      {failure && !data && <LoadFailure failure={failure} onRetry={refetch} />}
    </Page>
  );
}

export function PointsPage() {
  const { t } = useTranslation('points');
  return <AssetRoute title={t('title')} page={PointsAnalysis} />;
}
