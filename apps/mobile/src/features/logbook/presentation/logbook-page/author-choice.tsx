import { filterBySearch } from '@fault-tracker/contract';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';

import { Icon, List, ListRow, SearchSelectField } from '@/core/components';
import { useColleagues, useUser } from '@/core/sync';

interface AuthorChoiceProps {
  /** Undefined for everyone. */
  value: string | undefined;
  onChange: (authorId: string | undefined) => void;
}

/** Whose entries a manager reads. */
export function AuthorChoice({ value, onChange }: AuthorChoiceProps) {
  const { t } = useTranslation('logbook');
  const user = useUser();
  const colleagues = useColleagues();

  const authors = [
    { id: undefined, displayName: t('list.all') },
    { id: user.id, displayName: t('list.mine') },
    ...colleagues.filter(({ id }) => id !== user.id),
  ];

  return (
    <SearchSelectField
      label={t('list.author')}
      placeholder={t('entry.colleague')}
      value={authors.find(({ id }) => id === value)?.displayName}
      title={t('list.author')}
      search={{ label: t('list.searchAuthor') }}
    >
      {(text, close) => (
        <List
          data={filterBySearch(authors, text, ({ displayName }) => [
            displayName,
          ])}
          keyExtractor={({ id }) => id ?? ''}
          renderItem={({ item }) => (
            <ListRow
              title={item.displayName}
              trailing={
                item.id === value && <Icon icon={Check} tone="action" />
              }
              onPress={() => {
                close();
                onChange(item.id);
              }}
            />
          )}
        />
      )}
    </SearchSelectField>
  );
}
