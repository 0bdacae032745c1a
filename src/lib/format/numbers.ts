const BYTES_PER_MEGABYTE = 1_000_000;

/** Rounds up, so that a stated size or requirement is never too low. */
export function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / BYTES_PER_MEGABYTE)} MB`;
}

export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-GB')} ${count === 1 ? singular : plural}`;
}
