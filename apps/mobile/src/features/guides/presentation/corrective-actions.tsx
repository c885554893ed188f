import {
  type Alarm,
  bestFirst,
  positionOf,
  translateGuide,
} from '@fault-tracker/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import BookX from 'lucide-react-native/icons/book-x';
import Headset from 'lucide-react-native/icons/headset';
import { useTranslation } from 'react-i18next';

import { ListRow, Section } from '@/core/components';
import { useAsset, useGuide, useHasAllData } from '@/core/sync';
import { openDocuments } from '@/features/documents/presentation/open-documents';
import { openSupport } from '@/features/support/presentation/support-button';
import { useServices } from '@/wiring';

import { ActionRow } from './action-row';
import { ExampleMark } from './example-mark';
import { openFix } from './routes';
import { useFixes, useSaveCheck } from './use-fix';

/** A fault's actions, best first, for those who need no guide. */
interface CorrectiveActionsProps {
  alarm: Alarm;
  /** Calls `start` if the fix may begin. */
  onStart: (start: () => void) => void;
}

export function CorrectiveActions({ alarm, onStart }: CorrectiveActionsProps) {
  const { t, i18n } = useTranslation('guides');
  const { fixes } = useServices();
  const check = useSaveCheck();
  const inProgress = useFixes();
  const latest = useGuide(alarm.faultCode);
  const fix = inProgress?.get(alarm.id);
  const guide = fix?.moves.length ? fix.guide : (latest ?? fix?.guide);

  if (!inProgress || alarm.state === 'closed') return null;
  if (!guide) return <NoGuide alarm={alarm} />;
  const { kind } = positionOf(guide, fix?.moves ?? []);
  if (kind === 'escalation' || kind === 'fixed' || !guide.actions.length)
    return null;

  const open = (actionId: string) => {
    void check(fixes.begin(alarm, latest));
    void check(fixes.advance(alarm.id, { kind: 'open', actionId }));
    openFix(alarm.id);
  };
  return (
    <Section title={t('actions')}>
      {guide.example && <ExampleMark />}
      {bestFirst(translateGuide(guide, i18n.language).actions).map((action) => (
        <ActionRow
          key={action.id}
          action={action}
          onPress={() => onStart(() => open(action.id))}
        />
      ))}
    </Section>
  );
}

export function NoGuide({ alarm }: { alarm: Alarm }) {
  const { t } = useTranslation(['guides', 'common']);
  const assetType = useAsset(alarm.assetId)?.type;
  // A first sync brings the guides after the alarms.
  const isKnown = useHasAllData();
  return (
    <Section title={t('actions')}>
      {isKnown ? (
        <ListRow
          icon={BookX}
          title={t('noGuide.title', { faultCode: alarm.faultCode })}
          subtitle={t('noGuide.message')}
        />
      ) : (
        <ListRow title={t('common:loading')} />
      )}
      <ListRow
        icon={Headset}
        tone="action"
        title={t('noGuide.support')}
        onPress={() => openSupport(alarm.id)}
      />
      <ListRow
        icon={BookOpen}
        tone="action"
        title={t('noGuide.documents')}
        onPress={() => openDocuments(assetType)}
      />
    </Section>
  );
}
