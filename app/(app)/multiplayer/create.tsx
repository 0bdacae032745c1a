import { CreateRoomForm } from '@/components/multiplayer/CreateRoomForm';
import { RoomEntryScreen } from '@/components/multiplayer/RoomEntryScreen';

export default function CreateRoomRoute() {
  return <RoomEntryScreen title="Create room" Form={CreateRoomForm} />;
}
