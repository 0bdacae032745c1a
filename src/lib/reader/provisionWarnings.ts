import type { Section } from '@contracts/library';

import {
  cleanReferenceText,
  findProvisionLists,
  type Provision,
  type ProvisionMention,
} from '@/lib/references/findProvisions';

/** The "(mergers)" of "Sections 92 to 105 (mergers) and 136", which would end the list early. */
const PARENTHETICAL_PATTERN = / \([a-z ]{5,}\)/g;

function listMentions(text: string): ProvisionMention[] {
  const cleanedText = cleanReferenceText(text).replace(PARENTHETICAL_PATTERN, '');
  return findProvisionLists(cleanedText).flatMap(({ mentions }) => mentions);
}

const parseNumber = (provision: Provision | undefined) => parseInt(provision?.number ?? '', 10);

function mentionsProvision(text: string, provision: Provision): boolean {
  return listMentions(text).some((mention, index, mentions) => {
    if (mention.unit !== provision.unit || mention.order !== provision.order) return false;
    const isWithinRange =
      mention.isRangeEnd &&
      parseNumber(mentions[index - 1]) <= parseNumber(provision) &&
      parseNumber(provision) < parseNumber(mention);
    return isWithinRange || mention.number === provision.number;
  });
}

/** Selects the `warnings` of a copy that name `section`, by its number or within a range. */
export function listProvisionWarnings(
  warnings: string[],
  { kind, label }: Pick<Section, 'kind' | 'label'>,
): string[] {
  const [provision] = kind === 'provision' ? listMentions(label) : [];
  return provision ? warnings.filter((warning) => mentionsProvision(warning, provision)) : [];
}
