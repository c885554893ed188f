import { parseISO } from 'date-fns/parseISO';
import ListFilterIcon from 'lucide-react-native/icons/list-filter';
import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, Column, IconButton, Row, SearchField } from '@/core/components';
import { useAssetLookup } from '@/core/sync';
import { useFormat } from '@/core/translations';

import { FilterSheet } from './filter-sheet';
import type { FilterProps } from './use-list-filter';

const TYPING_PAUSE = 150;

export function FilterBar(props: FilterProps) {
  const { t } = useTranslation('alarms');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <Row>
        <Column fill>
          <AlarmSearch {...props} />
        </Column>
        <IconButton
          icon={ListFilterIcon}
          label={t('filter.title')}
          onPress={() => setOpen(true)}
        />
      </Row>
      <ActiveFilters {...props} />
      {isOpen && <FilterSheet {...props} onClose={() => setOpen(false)} />}
    </>
  );
}

function AlarmSearch({ filter: { search = '' }, onChange }: FilterProps) {
  const { t } = useTranslation('alarms');
  const [text, setText] = useState(search);
  const [applied, setApplied] = useState(search);
  if (search !== applied) {
    setApplied(search);
    // A link or "Clear filters" has dropped the search.
    if (!search) setText('');
  }

  const typed = text.trim();
  useEffect(() => {
    if (typed === search) return;
    const timer = setTimeout(
      () => onChange({ search: typed || undefined }),
      TYPING_PAUSE,
    );
    return () => clearTimeout(timer);
  }, [typed, search, onChange]);

  return (
    <SearchField label={t('search')} value={text} onChangeText={setText} />
  );
}

function ActiveFilters({ filter, onChange }: FilterProps) {
  const { t } = useTranslation(['alarms', 'common']);
  const format = useFormat();
  const findAsset = useAssetLookup();
  const {
    severity,
    assetType,
    assetStatus,
    areaId,
    assetId,
    stillFailing,
    from,
    to,
  } = filter;
  const active = Object.entries({
    severity: severity && t(`common:severity.${severity}`),
    assetType: assetType && t(`common:assetType.${assetType}`),
    assetStatus: assetStatus && t(`common:assetStatus.${assetStatus}`),
    areaId: areaId && (findAsset(areaId)?.name ?? areaId),
    assetId: assetId && (findAsset(assetId)?.name ?? assetId),
    stillFailing: stillFailing && t('stillFailing'),
    from: from && t('filter.fromDay', { day: format.date(parseISO(from)) }),
    to: to && t('filter.toDay', { day: format.date(parseISO(to)) }),
  }).flatMap(([key, name]) => (name ? [{ key, name }] : []));
  if (active.length === 0) return null;
  return (
    <Row wrap>
      {active.map(({ key, name }) => (
        <Chip
          key={key}
          selected
          icon={X}
          label={name}
          aria-label={t('filter.remove', { name })}
          onPress={() => onChange({ [key]: undefined })}
        />
      ))}
    </Row>
  );
}
