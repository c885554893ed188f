import { assetTypeSchema } from '@fault-tracker/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';

import { EmptyState, List, Page } from '@/core/components';
import { useRouteParams } from '@/core/routing';
import { AfterFirstSync } from '@/core/sync/after-first-sync';

import { DocumentRow } from './document-row';
import { useDocumentsFor } from './use-documents-for';

export function DocumentsPage() {
  const { t } = useTranslation(['documents', 'common']);
  const type = assetTypeSchema.safeParse(useRouteParams().assetType).data;
  const documents = useDocumentsFor(type);
  return (
    <Page
      scroll={false}
      title={t('common:action.documents')}
      subtitle={type && t(`common:assetType.${type}`)}
    >
      <AfterFirstSync>
        <List
          data={documents}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <DocumentRow document={item} withType={!type} />
          )}
          ListEmptyComponent={
            <EmptyState
              icon={BookOpen}
              title={t('none')}
              message={t('whoAdds')}
            />
          }
        />
      </AfterFirstSync>
    </Page>
  );
}
