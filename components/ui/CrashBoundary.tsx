import { Component, type ReactNode } from 'react';

import { text } from '@/locales/en';

import { FailureNotice } from './FailureNotice';

/** React logs the error itself. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  render(): ReactNode {
    return this.state.crashed ? <FailureNotice {...text.failure.crash} /> : this.props.children;
  }
}
