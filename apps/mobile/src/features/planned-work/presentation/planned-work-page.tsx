import type { PlannedWork } from '@fault-tracker/contract';
import { router } from 'expo-router';
import HardHat from 'lucide-react-native/icons/hard-hat';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Card,
  Column,
  confirm,
  EmptyState,
  Page,
  Text,
} from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useColleague, usePlannedWork, useRefresh, useUser } from '@/core/sync';
import { dotted } from '@/core/translations';
import { useServices } from '@/wiring';

import { useWorkText } from './use-work-text';

export function PlannedWorkPage() {
  const { t } = useTranslation('plannedWork');
  const isManager = useUser().role === 'manager';
  const works = usePlannedWork();
  return (
    <Page
      title={t('title')}
      footer={
        isManager && (
          <Button
            icon={Plus}
            label={t('plan')}
            onPress={() => router.push('/planned-work/new')}
          />
        )
      }
      {...useRefresh()}
    >
      {works.length === 0 && (
        <EmptyState icon={HardHat} title={t('none')} message={t('effect')} />
      )}
      {works.map((work) => (
        <WorkCard key={work.id} work={work} canEnd={isManager} />
      ))}
    </Page>
  );
}

function WorkCard({ work, canEnd }: { work: PlannedWork; canEnd: boolean }) {
  const { t } = useTranslation('plannedWork');
  const { plannedWork } = useServices();
  const showFailure = useFailureNotice(t('notEnded'));
  const { hasBegun, place, period } = useWorkText(work);
  const author = useColleague(work.createdBy);
  const [isEnding, setEnding] = useState(false);
  const action = hasBegun ? 'end' : 'callOff';

  async function end() {
    const isConfirmed = await confirm({
      title: t(`${action}.question`, { place }),
      message: t(`${action}.effect`),
      confirmLabel: t(`${action}.confirm`),
    });
    if (!isConfirmed) return;
    setEnding(true);
    showFailure(await plannedWork.end(work.id));
    setEnding(false);
  }

  return (
    <Card>
      <Column gap="xs">
        <Text headingLevel={2} strong>
          {place}
        </Text>
        <Text variant="detail">{work.reason}</Text>
        <Text variant="detail" muted>
          {dotted(period, author?.displayName)}
        </Text>
      </Column>
      {canEnd && (
        <Button
          compact
          variant="raised"
          label={t(`${action}.label`)}
          busy={isEnding}
          onPress={() => void end()}
        />
      )}
    </Card>
  );
}
