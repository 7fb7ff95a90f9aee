import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Section } from '@/components/ui/Section';
import { text } from '@/locales/en';

export function AboutSection(): ReactNode {
  return (
    <Section title={text.settings.about}>
      <Card>
        <AppText variant="strong">{text.settings.formula}</AppText>
        {text.settings.aboutParagraphs.map((paragraph) => (
          <AppText key={paragraph} tone="muted">
            {paragraph}
          </AppText>
        ))}
      </Card>
    </Section>
  );
}
