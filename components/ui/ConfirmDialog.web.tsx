import type { ReactNode } from 'react';
import { Modal, ScrollView } from 'react-native';

import { SPACE } from '@/constants/metrics';
import { paletteStyles } from '@/context/palette';
import { text } from '@/locales/en';

import { AppText } from './AppText';
import { Button } from './Button';
import { Card } from './Card';
import type { ConfirmDialogProps } from './question';

/** `Alert.alert` does nothing in a browser. */
export function ConfirmDialog({ question, onClose }: ConfirmDialogProps): ReactNode {
  const styles = useStyles();
  if (!question) return null;

  const confirm = (): void => {
    onClose();
    question.onConfirm();
  };
  return (
    <Modal transparent aria-label={question.title} onRequestClose={onClose}>
      <ScrollView contentContainerStyle={styles.scrim}>
        <Card style={styles.dialog}>
          <AppText role="heading" variant="title">
            {question.title}
          </AppText>
          <AppText tone="muted">{question.message}</AppText>
          <Button label={text.cancel} onPress={onClose} />
          <Button kind="danger" label={question.action} onPress={confirm} />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const useStyles = paletteStyles(({ scrim }) => ({
  scrim: { flexGrow: 1, justifyContent: 'center', padding: SPACE.xl, backgroundColor: scrim },
  dialog: { width: '100%', maxWidth: 340, alignSelf: 'center' },
}));
