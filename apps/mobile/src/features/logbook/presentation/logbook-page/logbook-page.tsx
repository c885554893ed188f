import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, List, Page } from '@/core/components';
import { useRouteParams } from '@/core/routing';
import { useAlarm, useAsset, useUser } from '@/core/sync';
import { dotted } from '@/core/translations';

import { EntryRow } from '../entry-row';
import { openEditor } from '../open-editor';
import { useEntries } from '../use-entries';
import { AuthorChoice } from './author-choice';
import { LeftDrafts } from './left-drafts';
import { PartialListNote } from './partial-list-note';

export function LogbookPage() {
  const { t } = useTranslation('logbook');
  const user = useUser();
  const { assetId, alarmId, ...params } = useRouteParams<{
    assetId?: string;
    alarmId?: string;
    authorId?: string;
  }>();
  const isByAuthor = !assetId && !alarmId;
  const mayChoose = isByAuthor && user.role === 'manager';
  const [chosen, setChosen] = useState<string | undefined>(
    params.authorId ?? user.id,
  );
  const authorId = mayChoose ? chosen : user.id;

  const alarm = useAlarm(alarmId ?? '');
  const asset = useAsset(assetId ?? alarm?.assetId ?? '');
  const { entries, failure, isLoading, isFetching, loadMore, refetch } =
    useEntries(isByAuthor ? { authorId } : { assetId, alarmId });
  const ownTitle = mayChoose ? undefined : t('list.mine');

  return (
    <Page
      title={t('title')}
      subtitle={isByAuthor ? ownTitle : dotted(asset?.name, alarm?.faultCode)}
      scroll={false}
      loading={isFetching}
      footer={
        <Button
          icon={Plus}
          label={t('add')}
          onPress={() =>
            openEditor({ assetId: assetId ?? alarm?.assetId, alarmId })
          }
        />
      }
    >
      {mayChoose && <AuthorChoice value={chosen} onChange={setChosen} />}
      <List
        key={authorId}
        data={entries}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <EntryRow entry={item} namesAsset={isByAuthor} />
        )}
        onEndReached={() => failure ?? loadMore()}
        onRefresh={() => refetch()}
        refreshing={false}
        ListHeaderComponent={<LeftDrafts assetId={asset?.id} />}
        ListEmptyComponent={
          isLoading ? null : (
            <EmptyState
              icon={NotebookPen}
              title={t(failure ? 'list.noneOnPhone' : 'list.empty')}
              message={t('list.emptyMessage')}
            />
          )
        }
        ListFooterComponent={
          failure && <PartialListNote failure={failure} onRetry={refetch} />
        }
      />
    </Page>
  );
}
