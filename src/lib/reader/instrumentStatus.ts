import type { InstrumentDetails, LegalStatus } from '@contracts/library';

type Copy = InstrumentDetails['copy'];

const STATUS_SENTENCES: Record<LegalStatus, string> = {
  amended: 'Amended.',
  repealed: 'Repealed.',
  unverified: 'Status unverified.',
};

/** One short line for the Reader's notice, a preview and a citation. */
export function summarizeStatus(status: LegalStatus | null, copy: Copy): string {
  return [
    status && STATUS_SENTENCES[status],
    copy && (copy.textAsAt ? `This text is as at ${copy.textAsAt}.` : 'This text is undated.'),
    copy?.isBill && 'Taken from a bill.',
    copy?.isIncomplete && 'Incomplete.',
    copy?.isNoisy && 'Has scanning errors.',
  ]
    .filter(Boolean)
    .join(' ');
}

export function listCopyWarnings(copy: Copy): string[] {
  if (copy === null) return [];
  return [
    copy.isBill && 'This text is taken from a bill. The Act as passed may differ from it.',
    copy.isIncomplete && 'This copy is incomplete. Some of the text is missing.',
    copy.isNoisy && 'This copy has scanning errors.',
    ...copy.warnings,
  ].filter((warning) => typeof warning === 'string');
}
