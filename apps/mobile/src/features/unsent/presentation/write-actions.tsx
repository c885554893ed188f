import { useTranslation } from 'react-i18next';

import { Button, confirm, Row } from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { type QueuedWrite, typedTextOf, useRemedy } from '@/core/sync';
import { useServices } from '@/wiring';

export function WriteActions({ write }: { write: QueuedWrite }) {
  const { t } = useTranslation(['sync', 'common']);
  const { sync } = useServices();
  const noticeFailure = useFailureNotice();
  const remedy = useRemedy(write);
  const { id, command, refusal, attempted } = write;
  const holdsNothing =
    refusal?.keptAsEntry || (!remedy && !typedTextOf(command));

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

  return (
    <Row align="stretch">
      {remedy && (
        <Button
          compact
          fill
          variant={refusal ? 'primary' : 'raised'}
          label={t(`remedy.${remedy}`)}
          onPress={async () => noticeFailure(await sync.retry(id))}
        />
      )}
      <Button
        compact
        fill
        variant="raised"
        label={t(
          holdsNothing ? 'common:action.dismiss' : 'common:action.discard',
        )}
        onPress={discard}
      />
    </Row>
  );
}
