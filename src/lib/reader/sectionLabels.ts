const CONTINUATION_SUFFIX = ' (continued)';

/** True for the second and later sections into which the build splits one long text. */
export function isContinuationLabel(label: string): boolean {
  return label.endsWith(CONTINUATION_SUFFIX);
}

export function removeContinuationSuffix(label: string): string {
  return isContinuationLabel(label) ? label.slice(0, -CONTINUATION_SUFFIX.length) : label;
}
