import type { SubjectId } from '@contracts/questions';
import type { RoomSnapshot } from '@contracts/rooms';
import { onlineManager, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import { useStudyDatabases } from '@/hooks/study/useStudyQueries';
import { checkBackendHealth, createRoom, joinRoom } from '@/lib/api/roomsApi';
import { clearActiveRoom, loadActiveRoom, saveActiveRoom } from '@/lib/multiplayer/activeRoom';
import { getDeviceId } from '@/lib/multiplayer/deviceId';
import { drawRoomQuestions } from '@/lib/multiplayer/drawRoomQuestions';

const ACTIVE_ROOM_QUERY_KEY = ['user', 'activeRoom'] as const;

export function useDeviceId() {
  const services = useServices();
  return useQuery({ queryKey: ['user', 'deviceId'], queryFn: () => getDeviceId(services) });
}

export function useActiveRoom() {
  const { secureStorage } = useServices();
  // The stored room expires, so it is read again at every mount.
  return useQuery({
    queryKey: ACTIVE_ROOM_QUERY_KEY,
    queryFn: () => loadActiveRoom(secureStorage),
    gcTime: 0,
  });
}

function useActiveRoomMutation<Variables>(mutationFn: (variables: Variables) => Promise<void>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ACTIVE_ROOM_QUERY_KEY }),
  });
}

export function useClearActiveRoomMutation() {
  const { secureStorage } = useServices();
  return useActiveRoomMutation((code: string) => clearActiveRoom(secureStorage, code));
}

function useRoomEntryMutation<Variables>(
  enterRoom: (variables: Variables, deviceId: string) => Promise<RoomSnapshot>,
) {
  const services = useServices();
  const { mutate: saveRoom } = useActiveRoomMutation((room: RoomSnapshot) =>
    saveActiveRoom(services.secureStorage, room),
  );
  return useMutation({
    mutationFn: async (variables: Variables) => enterRoom(variables, await getDeviceId(services)),
    onSuccess: (room) => saveRoom(room),
    meta: { hasOwnErrorMessage: true },
  });
}

export function useCreateRoomMutation(name: string) {
  const { backend } = useServices();
  const databases = useStudyDatabases();
  return useRoomEntryMutation(async (subject: SubjectId, deviceId) => {
    const questions = await drawRoomQuestions(databases, subject);
    return createRoom(backend, {
      deviceId,
      name,
      subject,
      questionIds: questions.map(({ id }) => id),
    });
  });
}

export function useJoinRoomMutation(name: string) {
  const { backend } = useServices();
  return useRoomEntryMutation((code: string, deviceId) =>
    joinRoom(backend, code, { deviceId, name }),
  );
}

/** A reply from the backend overrides the phone's report that it is offline. */
export function useConnectionCheckMutation() {
  const { backend } = useServices();
  return useMutation({
    mutationFn: () => checkBackendHealth(backend),
    onSuccess: () => onlineManager.setOnline(true),
  });
}
