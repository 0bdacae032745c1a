/**
 * Uses a minute, for each address and instance. 300 players behind one address can all create or
 * join a room, mistype its code twice, and play at full speed.
 */
export const QUOTA_LIMITS = {
  request: 15_000,
  /** A request that names a room in which the caller is not a player. */
  roomLookup: 1_000,
  roomCreation: 400,
  purchaseCheck: 600,
  /** The app fetches an archive in about 90 ranges. */
  archiveDownload: 6_000,
};

type Quota = keyof typeof QUOTA_LIMITS;

/** Counts one use against the caller's address, and throws `rate_limited` past the limit. */
export type ConsumeQuota = (quota: Quota) => Promise<void>;
