import type { ReactNode } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { IconRow } from '@/components/ui/IconRow';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { TestPurchaseNote } from '@/components/unlock/TestPurchaseNote';
import type { UnlockState } from '@/hooks/use-unlock';
import { text } from '@/locales/en';

export function UnlockSection({ unlock }: { unlock: UnlockState }): ReactNode {
  return (
    <Section title={text.unlock.title}>
      <TestPurchaseNote />
      <RowGroup>
        {unlock.unlocked ? (
          <IconRow icon="checkmark-circle-outline" title={text.unlock.unlocked} />
        ) : (
          <Touchable
            label={`${text.unlock.offer}, ${unlock.priceText}`}
            disabled={unlock.busy}
            onPress={unlock.buy}
          >
            <IconRow icon="lock-open-outline" title={text.unlock.offer} detail={unlock.priceText} />
          </Touchable>
        )}
        <Touchable label={text.unlock.restore} disabled={unlock.busy} onPress={unlock.restore}>
          <IconRow icon="refresh-outline" title={text.unlock.restore} />
        </Touchable>
      </RowGroup>
    </Section>
  );
}
