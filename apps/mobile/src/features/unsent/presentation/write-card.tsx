import Clock from 'lucide-react-native/icons/clock';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Column, Icon, Row, Text } from '@/core/components';
import { useFailureText } from '@/core/failures/use-failure-text';
import {
  photosOf,
  type QueuedWrite,
  relatedAlarmIdOf,
  typedTextOf,
  useAlarm,
  useAsset,
  useColleague,
  useIsOnline,
  useSendFailure,
} from '@/core/sync';
import { dotted, useFormat } from '@/core/translations';

import { assetIdOf } from '../domain/asset-of-command';
import { useRefusalText } from './use-refusal-text';
import { WriteActions, type WriteProps } from './write-actions';

/** Enough to recognise a waiting write; a refused one shows all it holds. */
const WAITING_LINES = 3;

/** A waiting or refused write: what it is, why it is here, what can be done. */
export const WriteCard = memo(function WriteCard({
  write,
  isOnAlarm,
}: WriteProps) {
  const { t } = useTranslation('sync');
  const { command, refusal } = write;
  const typed = typedTextOf(command);
  const tone = refusal ? 'critical' : 'neutral';
  const name = t(`command.${command.kind}`);

  return (
    <Card tone={tone}>
      <Row gap="md" align="flex-start">
        <Icon icon={refusal ? TriangleAlert : Clock} tone={tone} />
        <Column fill gap="xs">
          <Text strong>{refusal ? t('refusal.title', { name }) : name}</Text>
          <WriteDetails write={write} />
          {!!typed && (
            <Text
              variant="detail"
              selectable
              numberOfLines={refusal ? undefined : WAITING_LINES}
            >
              {typed}
            </Text>
          )}
          <Reason write={write} />
        </Column>
      </Row>
      <WriteActions write={write} isOnAlarm={isOnAlarm} />
    </Card>
  );
});

function WriteDetails({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const { command } = write;
  const alarm = useAlarm(relatedAlarmIdOf(write) ?? '');
  const asset = useAsset(assetIdOf(command) ?? alarm?.assetId ?? '');
  const assignee = useColleague(
    command.kind === 'assign' ? command.assigneeId : null,
  );
  const photos = photosOf(command).length;
  return (
    <Text variant="detail" muted>
      {dotted(
        asset?.name,
        assignee?.displayName,
        command.kind === 'close' && format.resolution(command.resolutionCode),
        photos > 0 && t('unsent.photos', { count: photos }),
        format.when(write.madeAt),
      )}
    </Text>
  );
}

function Reason({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation('sync');
  const failureText = useFailureText();
  const refusalText = useRefusalText(write);
  const sendFailure = useSendFailure(write.id);
  const isOnline = useIsOnline();

  if (!write.refusal) {
    const whileOnline = sendFailure
      ? failureText(sendFailure)
      : t('unsent.sending');
    return (
      <Text variant="detail" muted>
        {isOnline ? whileOnline : t('unsent.waitingForSignal')}
      </Text>
    );
  }
  const { kind, detail, reason } = write.refusal;
  return (
    <>
      <Text variant="detail" tone="critical" strong>
        {refusalText}
      </Text>
      {kind === 'invalid' && !reason && !!detail && (
        <Text variant="caption" muted selectable>
          {detail}
        </Text>
      )}
    </>
  );
}
