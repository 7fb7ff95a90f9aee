import Toast from 'react-native-toast-message';

export interface ToastContent {
  message: string;
  details: string[];
  onUndo?: () => void;
}

/** Replaces any toast on screen and starts its time afresh. */
export function presentToast(content: ToastContent): void {
  Toast.show({ props: content });
}

export function dismissToast(): void {
  Toast.hide();
}
