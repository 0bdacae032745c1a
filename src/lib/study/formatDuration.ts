/** Returns minutes and seconds: "11:05". It rounds up, so a countdown shows 0:00 only when over. */
export function formatDuration(durationMs: number): string {
  const secondCount = Math.max(0, Math.ceil(durationMs / 1000));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}
