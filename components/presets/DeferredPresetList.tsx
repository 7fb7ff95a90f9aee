import type { ReactNode } from 'react';

import { PresetList, type PresetListProps } from './PresetList';

/** A phone has the whole bundle at hand. */
export function prefetchPresetList(): void {}

/** Not a re-export, which would run the gesture libraries as soon as this file is used. */
export function DeferredPresetList(props: PresetListProps): ReactNode {
  return <PresetList {...props} />;
}
