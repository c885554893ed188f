import type { Result } from 'neverthrow';

import { showNotice } from '../components';
import type { Failure } from './failure';
import { useFailureText } from './use-failure-text';

/**
 * Shows a result's failure, if it has one, in the app's notice: by itself, or
 * as the reason under a title. The result is passed on.
 */
export function useFailureNotice(title?: string) {
  const failureText = useFailureText();
  return <Value>(result: Result<Value, Failure>) =>
    result.orTee((failure) => {
      const reason = failureText(failure);
      const text = title ? { title, message: reason } : { title: reason };
      showNotice({ tone: 'critical', ...text });
    });
}
