import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { FreeDayMark } from '@/components/ui/FreeDayMark';
import { dayState } from '@/domain/records';
import { useLog } from '@/hooks/use-log';
import { text } from '@/locales/en';
import { isAfterToday, selectedDay } from '@/stores/snapshot';

interface MarkControlProps {
  onMark: () => void;
  onUnmark: () => void;
}

export function MarkControl({ onMark, onUnmark }: MarkControlProps): ReactNode {
  const state = useLog((snapshot) => dayState(selectedDay(snapshot)));
  const afterToday = useLog(isAfterToday);

  if (state === 'alcohol_free') return <Button label={text.today.removeMark} onPress={onUnmark} />;
  if (afterToday) return <AppText tone="muted">{text.today.afterToday}</AppText>;
  if (state === 'logged') return null;
  return <Button label={text.today.mark} leading={<FreeDayMark />} onPress={onMark} />;
}
