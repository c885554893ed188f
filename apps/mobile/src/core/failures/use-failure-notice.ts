import type { Result } from 'neverthrow';

import { showNotice } from '../components';
import type { Failure } from './failure';
import { useFailureText } from './use-failure-text';

/** Shows a result's failure, if it has one, in the app's notice. */
export function useFailureNotice() {
  const failureText = useFailureText();
  return (result: Result<unknown, Failure>) => {
    if (result.isOk()) return;
    showNotice({ tone: 'critical', title: failureText(result.error) });
  };
}
