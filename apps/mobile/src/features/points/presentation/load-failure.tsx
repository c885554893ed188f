import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/core/components';
import { type Failure, isUnreachable } from '@/core/failures';
import { useFailureText } from '@/core/failures/use-failure-text';

export function LoadFailure(props: { failure: Failure; onRetry: () => void }) {
  const { t } = useTranslation(['points', 'common']);
  const failureText = useFailureText();
  return (
    <ErrorState
      title={t(isUnreachable(props.failure) ? 'common:onlineOnly' : 'failed')}
      message={failureText(props.failure)}
      onRetry={props.onRetry}
    />
  );
}
