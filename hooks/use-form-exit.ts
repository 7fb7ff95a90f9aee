import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

import { useAttempt } from './use-attempt';

interface FormExit {
  error: string | null;
  /** Runs a save or a delete once, however often it is pressed, and closes the form if it works. */
  finish: (action: () => Promise<unknown>) => void;
}

/** Every way out of a form. Back, in any of its forms, calls `askFirst` if there are changes. */
export function useFormExit(changed: boolean, askFirst: (leave: () => void) => void): FormExit {
  const navigation = useNavigation();
  const { attempt, error } = useAttempt();
  const phase = useRef<'editing' | 'writing' | 'written'>('editing');

  usePreventRemove(changed, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (phase.current === 'written') leave();
    else if (phase.current === 'editing') askFirst(leave);
  });

  const finish = (action: () => Promise<unknown>): void => {
    if (phase.current !== 'editing') return;
    phase.current = 'writing';
    void attempt(action).then((worked) => {
      phase.current = worked ? 'written' : 'editing';
      if (worked && navigation.isFocused()) navigation.goBack();
    });
  };

  return { error, finish };
}
