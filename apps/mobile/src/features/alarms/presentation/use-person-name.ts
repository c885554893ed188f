import { useTranslation } from 'react-i18next';

import { useColleagues, useUser } from '@/core/sync';

/** A colleague's name by id, or "you". */
export function usePersonName() {
  const { t } = useTranslation();
  const user = useUser();
  const colleagues = useColleagues();
  return (id: string) =>
    id === user.id
      ? t('you')
      : (colleagues.find((colleague) => colleague.id === id)?.displayName ??
        t('unknownPerson'));
}
