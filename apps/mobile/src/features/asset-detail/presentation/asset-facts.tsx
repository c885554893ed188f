import type { Asset, Position } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import { Fact, Section } from '@/core/components';
import { useAssetAncestors } from '@/core/sync';
import { useFormat } from '@/core/translations';

/** With decimal points in any language, so that it pastes into a map app. */
const coordinates = ({ lat, lng }: Position) =>
  `${lat.toFixed(6)}, ${lng.toFixed(6)}`;

export function AssetFacts({ asset }: { asset: Asset }) {
  const { t } = useTranslation(['assets', 'common']);
  const format = useFormat();
  const ancestors = useAssetAncestors(asset.id);
  return (
    <Section title={t('common:action.details')}>
      <Fact label={t('facts.id')} value={asset.id} />
      {ancestors.map(({ id, level, name }) => (
        <Fact key={id} label={t(`common:assetLevel.${level}`)} value={name} />
      ))}
      <Fact label={t('facts.position')} value={coordinates(asset)} />
      {asset.accessPoint && (
        <Fact
          label={t('facts.accessPoint')}
          value={coordinates(asset.accessPoint)}
        />
      )}
      <Fact
        label={t('facts.statusSince')}
        value={format.when(asset.statusUpdatedAt)}
      />
    </Section>
  );
}
