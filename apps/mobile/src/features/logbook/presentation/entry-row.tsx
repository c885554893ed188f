import type { LogbookEntry } from '@fault-tracker/contract';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Badge,
  Column,
  IconButton,
  QueuedBadge,
  RoundIcon,
  Row,
  Text,
} from '@/core/components';
import { useAsset, useColleague, useEntryMark, useUser } from '@/core/sync';
import { makeStyles, spacing } from '@/core/theme';
import { dotted, useFormat, useNow } from '@/core/translations';

import { mayChange } from '../domain/entry-rules';
import { FixRecord } from './fix-record';
import { openEditor } from './open-editor';
import { PhotoStrip } from './photo-strip';

interface EntryRowProps {
  entry: LogbookEntry;
  /** For a list that covers more than one asset. */
  namesAsset?: boolean;
}

export const EntryRow = memo(function EntryRow(props: EntryRowProps) {
  const styles = useStyles();
  const { text, photoUrls } = props.entry;
  return (
    <View style={styles.row}>
      <Heading {...props} />
      {!!text && <Text selectable>{text}</Text>}
      <PhotoStrip photos={photoUrls} />
      <FixRecord entry={props.entry} />
    </View>
  );
});

function Heading({ entry, namesAsset }: EntryRowProps) {
  const { t } = useTranslation('logbook');
  const format = useFormat();
  const now = useNow();
  const user = useUser();
  const asset = useAsset(entry.assetId);
  const colleague = useColleague(entry.authorId);
  const mark = useEntryMark(entry.id);
  const author =
    entry.authorId === user.id
      ? t('entry.you')
      : (colleague?.displayName ?? t('entry.colleague'));
  const time = format.when(entry.createdAt);

  return (
    <Row gap="md">
      <RoundIcon
        icon={entry.guidedPath.length > 0 ? Wrench : NotebookPen}
        tone="action"
      />
      <Column fill>
        <Text strong>
          {namesAsset ? (asset?.name ?? entry.assetId) : author}
        </Text>
        <Row wrap>
          <Text variant="detail" muted>
            {dotted(namesAsset && author, time)}
          </Text>
          {mark === 'queued' && <QueuedBadge />}
          {mark === 'refused' && (
            <Badge
              tone="critical"
              icon={TriangleAlert}
              label={t('entry.refused')}
            />
          )}
        </Row>
      </Column>
      {mayChange(entry, user, now) && (
        <IconButton
          plain
          icon={Pencil}
          tone="action"
          label={t('entry.edit', { time })}
          onPress={() => openEditor({ entryId: entry.id })}
        />
      )}
    </Row>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    gap: spacing.md,
    paddingVertical: spacing.gutter,
    borderBottomWidth: 1,
    borderBottomColor: colors.hairline,
  },
}));
