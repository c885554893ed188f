import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, Row, Section, Text } from '@/core/components';

import { EntryRow } from './entry-row';
import { openEditor } from './open-editor';
import { useEntries } from './use-entries';

const SHOWN = 3;

interface LogbookSectionProps {
  assetId: string;
  /** Narrows it to the entries on this alarm. */
  alarmId?: string;
}

/** The newest entries of an asset or an alarm, for its detail page. */
export function LogbookSection({ assetId, alarmId }: LogbookSectionProps) {
  const { t } = useTranslation('logbook');
  const filter = alarmId ? { alarmId } : { assetId };
  // The end of its page, so a new entry is drawn just after the rest.
  const { entries, failure, isLoading } = useDeferredValue(useEntries(filter));

  return (
    <Section title={t('title')}>
      <Column gap="md">
        <Column>
          {entries.slice(0, SHOWN).map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
          {entries.length === 0 && !isLoading && (
            <Text variant="detail" muted>
              {t(failure ? 'list.noneOnPhone' : 'list.empty')}
            </Text>
          )}
        </Column>
        <Row align="stretch">
          <Button
            compact
            fill
            variant="secondary"
            icon={Plus}
            label={t('add')}
            onPress={() => openEditor({ assetId, alarmId })}
          />
          {entries.length > SHOWN && (
            <Button
              compact
              fill
              variant="secondary"
              label={t('list.showAll')}
              onPress={() =>
                router.push({ pathname: '/logbook', params: filter })
              }
            />
          )}
        </Row>
      </Column>
    </Section>
  );
}
