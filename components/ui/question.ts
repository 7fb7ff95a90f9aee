import { text } from '@/locales/en';

/** Asked before anything is thrown away. */
export interface Question {
  title: string;
  message: string;
  action: string;
  onConfirm: () => void;
}

export interface ConfirmDialogProps {
  /** Null shows nothing. */
  question: Question | null;
  onClose: () => void;
}

export function discardQuestion(onConfirm: () => void): Question {
  const { discardTitle, discardMessage, discard } = text.form;
  return { title: discardTitle, message: discardMessage, action: discard, onConfirm };
}
