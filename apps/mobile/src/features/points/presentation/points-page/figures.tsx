import type { Kpis } from '@fault-tracker/contract';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Banner, Column, ListRow, Text } from '@/core/components';
import { useFormat } from '@/core/translations';

const NO_VALUE = '–';

export function Figures({ kpis }: { kpis: Kpis }) {
  const { t } = useTranslation(['points', 'common']);
  const format = useFormat();
  const hours = (value: number | null) =>
    value === null
      ? NO_VALUE
      : t('common:unit.hours', { value: format.number(value, 1) });
  const availability = (
    title: string,
    of: NonNullable<Kpis['byMonitoring']>,
  ) => ({
    title,
    basis: t('kpi.downtime', { hours: hours(of.downtimeHours) }),
    value: t('percent', { value: format.number(of.availabilityPercent, 1) }),
  });

  const { byMonitoring } = kpis;
  const figures = [
    {
      title: t('kpi.mttr'),
      basis: t('kpi.repairs', { count: kpis.repairs }),
      value: hours(kpis.mttrHours),
    },
    {
      title: t('kpi.mtbf'),
      basis: t('kpi.failures', { count: kpis.failures }),
      value: hours(kpis.mtbfHours),
    },
    availability(t('kpi.availability'), kpis),
    ...(byMonitoring
      ? [availability(t('kpi.byMonitoring'), byMonitoring)]
      : []),
  ];
  return (
    <>
      <Column role="list">
        {figures.map(({ title, basis, value }) => (
          <ListRow
            key={title}
            role="listitem"
            accessible
            title={title}
            subtitle={basis}
            badges={<Text variant="heading">{value}</Text>}
          />
        ))}
      </Column>
      {byMonitoring && (
        <Banner
          tone="major"
          icon={TriangleAlert}
          title={t('stillFailing.title')}
          message={t('stillFailing.message')}
        />
      )}
    </>
  );
}
