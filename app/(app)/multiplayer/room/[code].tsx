import { Redirect, useLocalSearchParams } from 'expo-router';

import { LiveRoom } from '@/components/multiplayer/LiveRoom';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useServices } from '@/context/ServicesContext';
import { useDeviceId } from '@/hooks/multiplayer/useRoomQueries';
import { roomCodeSchema } from '@/lib/multiplayer/roomCode';

export default function RoomRoute() {
  const code = roomCodeSchema.safeParse(useLocalSearchParams().code).data;
  const { backend } = useServices();
  const deviceIdQuery = useDeviceId();

  if (!backend || !code) return <Redirect href="/multiplayer" />;
  return (
    <ScreenFrame>
      {!deviceIdQuery.isSuccess && <StackHeader title="Multiplayer" />}
      <QueryView query={deviceIdQuery}>
        {(deviceId) => <LiveRoom key={code} identity={{ backend, code, deviceId }} />}
      </QueryView>
    </ScreenFrame>
  );
}
