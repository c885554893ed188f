import type { CorrectiveAction } from '@fault-tracker/contract';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { ListRow, Strong } from '@/core/components';

/** "83 % success · 12 outcomes", for use inside a `Text`. */
export function SuccessRate({ action }: { action: CorrectiveAction }) {
  const { t } = useTranslation('guides');
  const count = action.outcomeCount;
  const basis = count > 0 ? t('outcomes', { count }) : t('noOutcomes');
  return (
    <>
      <Strong>
        {t('successRate', { percent: Math.round(action.successRate * 100) })}
      </Strong>
      {` · ${basis}`}
    </>
  );
}

export function ActionRow({
  action,
  onPress,
}: {
  action: CorrectiveAction;
  onPress: () => void;
}) {
  return (
    <ListRow
      icon={Wrench}
      tone="action"
      title={action.title}
      subtitle={<SuccessRate action={action} />}
      onPress={onPress}
    />
  );
}
