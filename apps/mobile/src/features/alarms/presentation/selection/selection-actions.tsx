import { type Alarm, refusalOf } from '@fault-tracker/contract';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  DoubleTapGuard,
  IconButton,
  Row,
  showNotice,
} from '@/core/components';
import { useUser } from '@/core/sync';

import { canAcknowledge } from '../../domain/ownership';
import { CloseSheet } from '../close-sheet';
import { useAlarmCommand } from '../use-alarm-command';
import type { Selection } from './use-selection';

interface SelectionProps {
  selection: Selection;
}

/** For a page's title block. */
export function StopSelecting({ selection }: SelectionProps) {
  const { t } = useTranslation('alarms');
  return (
    <IconButton icon={X} label={t('select.stop')} onPress={selection.stop} />
  );
}

/** For a page's footer. Each button counts the alarms that it applies to. */
export function SelectionActions({
  selection,
  onClosed,
}: SelectionProps & { onClosed?: () => void }) {
  const { t } = useTranslation('alarms');
  const user = useUser();
  const send = useAlarmCommand();
  const [isAcknowledging, setAcknowledging] = useState(false);
  // Fixed when the sheet opens: nothing that the user has not seen is closed.
  const [[first, ...others], setClosing] = useState<Alarm[]>([]);
  const { selected } = selection;
  const toAcknowledge = selected.filter((alarm) =>
    canAcknowledge(alarm, user.id),
  );
  const toClose = selected.filter((alarm) => !refusalOf(alarm, 'close', user));

  async function acknowledge() {
    setAcknowledging(true);
    for (const { id: alarmId, updatedAt } of toAcknowledge) {
      const queued = await send({ kind: 'acknowledge', alarmId, updatedAt });
      if (queued.isErr()) break;
    }
    setAcknowledging(false);
  }

  function finishClosing() {
    const count = others.length + 1;
    selection.stop();
    showNotice({ tone: 'success', title: t('select.closed', { count }) });
    onClosed?.();
  }

  return (
    <>
      {selection.canSelectAll && (
        <Button
          compact
          variant="plain"
          label={t('select.all')}
          onPress={selection.selectAll}
        />
      )}
      <DoubleTapGuard>
        <Row align="stretch">
          <Button
            fill
            label={t('select.acknowledge', { value: toAcknowledge.length })}
            variant={
              toAcknowledge.length > 0 && toClose.length < selected.length
                ? 'primary'
                : 'secondary'
            }
            busy={isAcknowledging}
            disabled={toAcknowledge.length === 0}
            onPress={acknowledge}
          />
          <Button
            fill
            label={t('select.close', { value: toClose.length })}
            variant={
              toClose.length > 0 && toClose.length === selected.length
                ? 'primary'
                : 'secondary'
            }
            disabled={toClose.length === 0}
            onPress={() => setClosing(toClose)}
          />
        </Row>
      </DoubleTapGuard>
      {first && (
        <CloseSheet
          alarm={first}
          others={others}
          onCancel={() => setClosing([])}
          onClosed={finishClosing}
        />
      )}
    </>
  );
}
