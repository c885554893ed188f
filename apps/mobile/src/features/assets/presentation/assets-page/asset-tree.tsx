import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AssetStatusBadge, List, ListRow } from '@/core/components';
import { useAsset, useChildrenLookup, useRefresh } from '@/core/sync';
import { spacing } from '@/core/theme';

import { type TreeRow, visibleRows } from '../../domain/tree';
import { AssetListRow } from '../asset-list-row';
import { openAsset } from '../open-asset';

interface AssetTreeProps {
  /** The nodes that the user opened or closed. */
  chosen: ReadonlyMap<string, boolean>;
  onChoose: (id: string, isOpen: boolean) => void;
}

export function AssetTree({ chosen, onChoose }: AssetTreeProps) {
  const childrenOf = useChildrenLookup();
  const rows = useMemo(
    () => visibleRows(childrenOf, chosen),
    [childrenOf, chosen],
  );
  return (
    <List
      {...useRefresh()}
      data={rows}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => (
        <View style={{ paddingLeft: item.depth * spacing.sm }}>
          <NodeRow {...item} onChoose={onChoose} />
        </View>
      )}
    />
  );
}

const NodeRow = memo(function NodeRow({
  id,
  isOpen,
  onChoose,
}: TreeRow & Pick<AssetTreeProps, 'onChoose'>) {
  const { t } = useTranslation();
  const node = useAsset(id);
  if (!node) return null;
  if (isOpen === undefined) {
    return <AssetListRow id={id} onPress={openAsset} />;
  }
  return (
    <ListRow
      aria-expanded={isOpen}
      icon={isOpen ? ChevronDown : ChevronRight}
      title={node.name}
      subtitle={t(`assetLevel.${node.level}`)}
      badges={<AssetStatusBadge status={node.status} />}
      onPress={() => onChoose(id, !isOpen)}
    />
  );
});
