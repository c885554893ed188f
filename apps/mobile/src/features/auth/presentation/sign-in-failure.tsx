import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/core/components';
import {
  type Failure,
  isUnreachable,
  isUnsafeConnection,
} from '@/core/failures';
import { useFailureText } from '@/core/failures/use-failure-text';

export function SignInFailure({ failure }: { failure: Failure }) {
  const { t } = useTranslation('auth');
  const failureText = useFailureText();
  const title =
    isUnreachable(failure) && !isUnsafeConnection(failure)
      ? t('unreachable')
      : failureText(failure);
  return <Banner alert tone="critical" icon={CircleAlert} title={title} />;
}
