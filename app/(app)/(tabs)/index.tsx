import { UpcomingEntries } from '@/components/diary/UpcomingEntries';
import { DigestCard } from '@/components/digest/DigestCard';
import { HomeHeader } from '@/components/home/HomeHeader';
import { LibraryTiles } from '@/components/home/LibraryTiles';
import { SearchLauncher } from '@/components/home/SearchLauncher';
import { AdCard } from '@/components/premium/AdCard';
import { RecentlyRead } from '@/components/saved/RecentlyRead';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScrollContent } from '@/components/ui/ScrollContent';

export default function HomeRoute() {
  return (
    <ScreenFrame hasBottomBar>
      <HomeHeader />
      <ScrollContent>
        <SearchLauncher />
        <DigestCard />
        <LibraryTiles />
        <UpcomingEntries />
        <RecentlyRead />
        <AdCard placement="home" />
      </ScrollContent>
    </ScreenFrame>
  );
}
