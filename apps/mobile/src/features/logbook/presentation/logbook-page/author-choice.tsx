import { filterBySearch } from '@fault-tracker/contract';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Icon,
  List,
  ListRow,
  SearchField,
  SelectField,
  Sheet,
} from '@/core/components';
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
  const [isOpen, setOpen] = useState(false);
  const [search, setSearch] = useState('');

  const authors = [
    { id: undefined, displayName: t('list.all') },
    { id: user.id, displayName: t('list.mine') },
    ...colleagues.filter(({ id }) => id !== user.id),
  ];

  return (
    <>
      <SelectField
        label={t('list.author')}
        placeholder={t('entry.colleague')}
        value={authors.find(({ id }) => id === value)?.displayName}
        onPress={() => setOpen(true)}
      />
      <Sheet
        visible={isOpen}
        scroll={false}
        title={t('list.author')}
        onClose={() => setOpen(false)}
      >
        <SearchField
          label={t('list.searchAuthor')}
          value={search}
          onChangeText={setSearch}
        />
        <List
          data={filterBySearch(authors, search, ({ displayName }) => [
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
                setOpen(false);
                onChange(item.id);
              }}
            />
          )}
        />
      </Sheet>
    </>
  );
}
