import { JoinRoomForm } from '@/components/multiplayer/JoinRoomForm';
import { RoomEntryScreen } from '@/components/multiplayer/RoomEntryScreen';

export default function JoinRoomRoute() {
  return <RoomEntryScreen title="Join room" Form={JoinRoomForm} />;
}
