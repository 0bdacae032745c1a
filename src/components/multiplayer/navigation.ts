export function buildRoomHref(code: string) {
  return { pathname: '/multiplayer/room/[code]', params: { code } } as const;
}
