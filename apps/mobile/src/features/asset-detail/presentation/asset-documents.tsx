import type { AssetType } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import { Section, Text } from '@/core/components';
import { DocumentRow } from '@/features/documents/presentation/document-row';
import { useDocumentsFor } from '@/features/documents/presentation/use-documents-for';

export function AssetDocuments({ type }: { type: AssetType }) {
  const { t } = useTranslation(['documents', 'common']);
  const documents = useDocumentsFor(type);
  return (
    <Section title={t('common:action.documents')}>
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} />
      ))}
      {documents.length === 0 && (
        <Text variant="detail" muted>
          {t('none')}
        </Text>
      )}
    </Section>
  );
}
