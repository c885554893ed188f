import {
  type Asset,
  ASSET_STATUSES,
  ASSET_TYPES,
} from '@fault-tracker/contract';
import { delay } from 'es-toolkit/promise/delay';
import { startTransition, useOptimistic } from 'react';
import { useTranslation } from 'react-i18next';

import {
  ASSET_TYPE_ICONS,
  Button,
  ChoiceChips,
  Row,
  Sheet,
} from '@/core/components';
import { DateField } from '@/core/components/forms/date-field';
import { useAsset, useAssetAncestors, useAssetChildren } from '@/core/sync';

import { type ListFilter, NO_FILTER } from '../../domain/list-filter';
import { useSeverityChoices } from '../use-severity-choices';
import type { FilterProps } from './use-list-filter';

/** A choice shows at once, and the list behind the sheet follows it. */
function useChoiceFirst({ filter, onChange }: FilterProps): FilterProps {
  const [shown, show] = useOptimistic(filter, (before, change: ListFilter) => ({
    ...before,
    ...change,
  }));
  return {
    filter: shown,
    onChange: (change) =>
      startTransition(async () => {
        show(change);
        await delay(0);
        onChange(change);
      }),
  };
}

export function FilterSheet({
  onClose,
  ...list
}: FilterProps & { onClose: () => void }) {
  const { filter, onChange } = useChoiceFirst(list);
  const { t } = useTranslation(['alarms', 'common']);
  const severities = useSeverityChoices();
  const all = { value: undefined, label: t('filter.all') };
  function clear() {
    list.onChange(NO_FILTER);
    onClose();
  }
  return (
    <Sheet
      title={t('filter.title')}
      onClose={onClose}
      footer={
        <Row align="stretch">
          <Button
            fill
            variant="secondary"
            label={t('filter.clear')}
            onPress={clear}
          />
          <Button fill label={t('common:action.done')} onPress={onClose} />
        </Row>
      }
    >
      <ChoiceChips
        label={t('filter.severity')}
        options={[all, ...severities]}
        value={filter.severity}
        onChange={(severity) => onChange({ severity })}
      />
      <ChoiceChips
        label={t('filter.assetType')}
        options={[
          all,
          ...ASSET_TYPES.map((value) => ({
            value,
            label: t(`common:assetType.${value}`),
            icon: ASSET_TYPE_ICONS[value],
          })),
        ]}
        value={filter.assetType}
        onChange={(assetType) => onChange({ assetType })}
      />
      <AreaFilter filter={filter} onChange={onChange} />
      {filter.view === 'historic' ? (
        <>
          <DateField
            label={t('filter.from')}
            value={filter.from}
            max={filter.to}
            onChange={(from) => onChange({ from })}
          />
          <DateField
            label={t('filter.to')}
            value={filter.to}
            min={filter.from}
            onChange={(to) => onChange({ to })}
          />
        </>
      ) : (
        <ChoiceChips
          label={t('filter.assetStatus')}
          options={[
            all,
            ...ASSET_STATUSES.map((value) => ({
              value,
              label: t(`common:assetStatus.${value}`),
            })),
          ]}
          value={filter.assetStatus}
          onChange={(assetStatus) => onChange({ assetStatus })}
        />
      )}
    </Sheet>
  );
}

/** Region, then line, then section: each choice opens the level below it. */
function AreaFilter({ filter: { areaId = '' }, onChange }: FilterProps) {
  const area = useAsset(areaId);
  const ancestors = useAssetAncestors(areaId);
  const path = area ? [...ancestors, area] : [];
  return [undefined, ...path].map((parent, depth) => (
    <AreaLevel
      key={depth}
      parent={parent}
      chosenId={path[depth]?.id}
      onChoose={(id) => onChange({ areaId: id ?? parent?.id })}
    />
  ));
}

interface AreaLevelProps {
  parent: Asset | undefined;
  chosenId: string | undefined;
  onChoose: (id: string | undefined) => void;
}

function AreaLevel({ parent, chosenId, onChoose }: AreaLevelProps) {
  const { t } = useTranslation('alarms');
  const areas = useAssetChildren(parent?.id ?? null).filter(
    ({ level }) => level !== 'group' && level !== 'asset',
  );
  if (areas.length === 0) return null;
  return (
    <ChoiceChips
      label={
        parent ? t('filter.within', { name: parent.name }) : t('filter.area')
      }
      options={[
        { value: undefined, label: t('filter.all') },
        ...areas.map(({ id, name }) => ({ value: id, label: name })),
      ]}
      value={chosenId}
      onChange={onChoose}
    />
  );
}
