import { type Asset, filterBySearch } from '@fault-tracker/contract';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import {
  CutShortNote,
  EmptyState,
  List,
  ListRow,
  SearchSelectField,
} from '@/core/components';
import { useAsset, useAssetSearch, useChildrenLookup } from '@/core/sync';
import { AfterFirstSync } from '@/core/sync/after-first-sync';
import { dotted } from '@/core/translations';
import { useAreaOf } from '@/features/assets/presentation/use-place';

interface NodePickerProps {
  value: string;
  error: string | undefined;
  onChange: (nodeId: string) => void;
}

export function NodePicker({ value, error, onChange }: NodePickerProps) {
  const { t } = useTranslation('plannedWork');

  const node = useAsset(value);
  return (
    <SearchSelectField
      label={t('form.place')}
      placeholder={t('form.choosePlace')}
      value={node?.name}
      detail={useNodeDetail(node)}
      error={error}
      title={t('form.choosePlace')}
      search={{ label: t('form.search') }}
    >
      {(text, close) => (
        <NodeMatches
          text={text}
          onPick={(nodeId) => {
            close();
            onChange(nodeId);
          }}
        />
      )}
    </SearchSelectField>
  );
}

function useNodeDetail(node: Asset | undefined) {
  const { t } = useTranslation();
  const above = useAreaOf(node?.id ?? '');
  return node && dotted(t(`assetLevel.${node.level}`), above?.name);
}

/** Sections come first, as the usual choice. A search also finds single assets. */
function NodeMatches({
  text,
  onPick,
}: {
  text: string;
  onPick: (nodeId: string) => void;
}) {
  const { t } = useTranslation('plannedWork');

  const searched = useDeferredValue(text);
  const childrenOf = useChildrenLookup();
  const regions = childrenOf(null);
  const lines = regions.flatMap(({ id }) => childrenOf(id));
  const sections = lines.flatMap(({ id }) => childrenOf(id));
  const places = filterBySearch(
    [...sections, ...lines, ...regions],
    searched,
    ({ name }) => [name],
  );
  const { found: assets, isCutShort } = useAssetSearch(searched);
  return (
    <AfterFirstSync>
      <List
        data={[...places, ...assets]}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <NodeRow node={item} onPick={onPick} />}
        ListFooterComponent={isCutShort ? <CutShortNote /> : null}
        ListEmptyComponent={
          <EmptyState icon={Search} title={t('form.noMatch')} />
        }
      />
    </AfterFirstSync>
  );
}

function NodeRow(props: { node: Asset; onPick: (nodeId: string) => void }) {
  const { node, onPick } = props;
  return (
    <ListRow
      title={node.name}
      subtitle={useNodeDetail(node)}
      onPress={() => onPick(node.id)}
    />
  );
}
