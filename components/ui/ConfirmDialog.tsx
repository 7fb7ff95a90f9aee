import { useEffect, useEffectEvent } from 'react';
import { Alert } from 'react-native';

import { text } from '@/locales/en';

import type { ConfirmDialogProps } from './question';

/** The system's alert. `cancelable` lets Android's back button close it. */
export function ConfirmDialog({ question, onClose }: ConfirmDialogProps): null {
  const close = useEffectEvent(onClose);

  useEffect(() => {
    if (!question) return;
    const confirm = (): void => {
      close();
      question.onConfirm();
    };
    Alert.alert(
      question.title,
      question.message,
      [
        { text: text.cancel, style: 'cancel', onPress: () => close() },
        { text: question.action, style: 'destructive', onPress: confirm },
      ],
      { cancelable: true, onDismiss: () => close() },
    );
  }, [question]);

  return null;
}
