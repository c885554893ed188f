import { SEVERITIES } from '@fault-tracker/contract';
import { useTranslation } from 'react-i18next';

import { SEVERITY_LOOKS } from '@/core/components';

export function useSeverityChoices() {
  const { t } = useTranslation();
  return SEVERITIES.map((value) => ({
    value,
    label: t(`severity.${value}`),
    icon: SEVERITY_LOOKS[value].icon,
  }));
}
