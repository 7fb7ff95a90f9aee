import { useState } from 'react';

import { Refusal } from '@/domain/refusal';
import { text } from '@/locales/en';
import { isStorageFull, StorageFailure } from '@/services/database/storage-failure';
import { reportError } from '@/utils/report-error';
import { dismissToast } from '@/utils/toast';

/** Runs an action and resolves to whether it worked. It never rejects. */
type Attempt = (action: () => Promise<unknown>, failureText?: string) => Promise<boolean>;

function explain(error: unknown, failureText: string | undefined): string {
  if (error instanceof Refusal) return text.problems.refusal[error.reason];
  reportError(error);
  if (error instanceof StorageFailure) {
    const { title, message } = text.failure[error.kind];
    return `${title}. ${message}`;
  }
  return failureText ?? text.problems[isStorageFull(error) ? 'storageFull' : 'saveFailed'];
}

/** Keeps a screen's inline error, which stays until its next action works. */
export function useAttempt(): { attempt: Attempt; error: string | null } {
  const [error, setError] = useState<string | null>(null);

  const attempt: Attempt = (action, failureText) =>
    action().then(
      () => {
        setError(null);
        return true;
      },
      (cause: unknown) => {
        // An earlier "logged" toast would cover the error and pass for this action's.
        dismissToast();
        setError(explain(cause, failureText));
        return false;
      },
    );

  return { attempt, error };
}
