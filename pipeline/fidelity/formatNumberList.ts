const MAXIMUM_LISTED_NUMBER_COUNT = 10;

/** Formats provision numbers as "4, 5, 9", ending in "and 3 more" beyond the maximum count. */
export function formatNumberList(numbers: string[]): string {
  const omittedCount = numbers.length - MAXIMUM_LISTED_NUMBER_COUNT;
  const suffix = omittedCount > 0 ? ` and ${omittedCount} more` : '';
  return numbers.slice(0, MAXIMUM_LISTED_NUMBER_COUNT).join(', ') + suffix;
}
