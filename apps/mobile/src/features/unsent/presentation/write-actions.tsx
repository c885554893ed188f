import { RETIRED_ASSET } from '@fault-tracker/contract';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button, Column, confirm, Row } from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { alarmHref } from '@/core/routing';
import { type QueuedWrite, typedTextOf, useRemedies } from '@/core/sync';
import { useServices } from '@/wiring';

export interface WriteProps {
  write: QueuedWrite;
  /** It is shown on the page of its alarm. */
  isOnAlarm?: boolean;
}

export function WriteActions({ write, isOnAlarm }: WriteProps) {
  const { t } = useTranslation(['sync', 'common']);
  const { sync } = useServices();
  const noticeFailure = useFailureNotice();
  const remedies = useRemedies(write);
  const { id, command, refusal, attempted } = write;
  // Another code is chosen in the close form, which the write fills again.
  const needsOtherCode = refusal?.reason === 'unknown_resolution_code';
  const alarmToOpen =
    needsOtherCode && !isOnAlarm && command.kind === 'close' && command.alarmId;
  const needsOtherAsset = refusal?.reason === RETIRED_ASSET;
  const holdsNothing =
    refusal?.keptAsEntry || (remedies.length === 0 && !typedTextOf(command));

  async function discard() {
    const isSure =
      holdsNothing ||
      (await confirm({
        title: t('discard.title'),
        message: t(attempted ? 'discard.mayHaveArrived' : 'discard.message'),
        confirmLabel: t('common:action.discard'),
        destructive: true,
      }));
    if (isSure) noticeFailure(await sync.discard(id));
  }

  // One remedy fits beside Discard; more stand one below the other.
  const isStacked = remedies.length > 1 || !!alarmToOpen;
  const Actions = isStacked ? Column : Row;
  return (
    <Actions gap="sm" align="stretch">
      {alarmToOpen && (
        <Button
          compact
          label={t('remedy.openAlarm')}
          onPress={() => router.push(alarmHref(alarmToOpen))}
        />
      )}
      {needsOtherAsset && (
        <Button
          compact
          label={t('remedy.moveReport')}
          onPress={() =>
            router.push({ pathname: '/move-report', params: { id } })
          }
        />
      )}
      {remedies.map((remedy, index) => (
        <Button
          key={remedy}
          compact
          fill={!isStacked}
          variant={
            refusal && index === 0 && !needsOtherCode && !needsOtherAsset
              ? 'primary'
              : 'raised'
          }
          label={t(`remedy.${remedy}`)}
          onPress={async () => noticeFailure(await sync.retry(id, remedy))}
        />
      ))}
      <Button
        compact
        fill={!isStacked}
        variant="raised"
        label={t(
          holdsNothing ? 'common:action.dismiss' : 'common:action.discard',
        )}
        onPress={discard}
      />
    </Actions>
  );
}
