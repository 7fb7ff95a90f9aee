import type { ReactNode } from 'react';

import { AboutSection } from '@/components/settings/AboutSection';
import { GoalsSection } from '@/components/settings/GoalsSection';
import { ToolsSection } from '@/components/settings/ToolsSection';
import { UnlockSection } from '@/components/settings/UnlockSection';
import { WeekStartSection } from '@/components/settings/WeekStartSection';
import { ScrollPage } from '@/components/ui/ScrollPage';
import { useCsvExport } from '@/hooks/use-csv-export';
import { useUnlock } from '@/hooks/use-unlock';
import { text } from '@/locales/en';

export function SettingsPage(): ReactNode {
  const unlock = useUnlock();
  const csvExport = useCsvExport();

  return (
    <ScrollPage
      title={text.settings.title}
      error={unlock.error ?? csvExport.error}
      notice={unlock.notice}
    >
      <GoalsSection />
      <WeekStartSection />
      <ToolsSection {...csvExport} />
      <UnlockSection unlock={unlock} />
      <AboutSection />
    </ScrollPage>
  );
}
