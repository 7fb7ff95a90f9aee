import type { ReactNode } from 'react';

import { useAnnouncement } from '@/hooks/use-announcement';

import { AppText } from './AppText';

interface MessageProps {
  /** Null shows nothing. */
  children: string | null;
  kind?: 'error' | 'notice';
}

/** An inline error or notice, spoken when it appears. */
export function Message({ children, kind = 'error' }: MessageProps): ReactNode {
  useAnnouncement(children);
  if (children === null) return null;
  return (
    <AppText role="alert" variant="tile" tone={kind === 'error' ? 'danger' : 'ink'}>
      {children}
    </AppText>
  );
}
