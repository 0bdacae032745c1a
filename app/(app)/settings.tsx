import { AboutSettings } from '@/components/settings/AboutSettings';
import { ContentSettings } from '@/components/settings/ContentSettings';
import { PremiumSettings } from '@/components/settings/PremiumSettings';
import { ReadingSettings } from '@/components/settings/ReadingSettings';
import { UserDataSettings } from '@/components/settings/UserDataSettings';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { StackHeader } from '@/components/ui/StackHeader';

export default function SettingsRoute() {
  return (
    <ScreenFrame>
      <StackHeader title="Settings" />
      <ScrollContent>
        <ReadingSettings />
        <PremiumSettings />
        <ContentSettings />
        <UserDataSettings />
        <AboutSettings />
      </ScrollContent>
    </ScreenFrame>
  );
}
