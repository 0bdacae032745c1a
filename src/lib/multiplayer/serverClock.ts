/** Estimates the server's time from a monotonic clock, so the phone's date and time play no part. */
export function createServerClock() {
  let offsetMs = -Infinity;
  let minimumRoundTripMs: number | null = null;

  return {
    /** Delivery delay only lowers a sample, so the highest offset is the most accurate. */
    recordServerTime(serverTime: number) {
      offsetMs = Math.max(offsetMs, serverTime - performance.now());
    },
    recordRoundTrip(roundTripMs: number) {
      minimumRoundTripMs = Math.min(minimumRoundTripMs ?? Infinity, roundTripMs);
    },
    /** Valid after the first `recordServerTime`. */
    getServerTime: () => performance.now() + offsetMs + (minimumRoundTripMs ?? 0) / 2,
  };
}
