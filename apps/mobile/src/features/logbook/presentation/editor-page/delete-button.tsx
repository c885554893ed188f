import type { LogbookEntry } from '@fault-tracker/contract';
import Trash from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { confirm, goBack, IconButton } from '@/core/components';
import { useFailureNotice } from '@/core/failures/use-failure-notice';
import { useServices } from '@/wiring';

export function DeleteButton({ entry }: { entry: LogbookEntry }) {
  const { t } = useTranslation('logbook');
  const { logbook } = useServices();
  const noticeFailure = useFailureNotice();

  async function remove() {
    const isSure = await confirm({
      title: t('remove.title'),
      message: t('remove.message'),
      confirmLabel: t('remove.confirm'),
      destructive: true,
    });
    if (isSure && noticeFailure(await logbook.remove(entry)).isOk()) goBack();
  }

  return (
    <IconButton
      icon={Trash}
      tone="critical"
      label={t('remove.label')}
      onPress={remove}
    />
  );
}
