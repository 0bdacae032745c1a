import type { LibraryDocument } from '@contracts/library';

import type { ReferenceGap } from './referenceAnswer';

export type GapDescription = {
  title: string;
  message: string;
  /** Instruments that the user may open instead. */
  documents: LibraryDocument[];
};

/** Returns the user's wording of `gap`. It refers to our copy, which may lack what the Gazette has. */
export function describeGap(gap: ReferenceGap): GapDescription {
  switch (gap.kind) {
    case 'provision': {
      const [document, ...others] = gap.documents;
      const isSingle = document !== undefined && others.length === 0;
      return {
        title: `${gap.label} not found`,
        message: isSingle
          ? `${document.shortTitle} has no such provision in our copy. Check the number and the year.`
          : 'None of the laws that fit has such a provision. Check the number and the name.',
        documents: isSingle ? [document] : [],
      };
    }
    case 'subsection':
      return {
        title: `${gap.label}${gap.pinpoint} not found`,
        message: `Our copy of ${gap.label} has no ${gap.pinpoint}. The whole provision is below.`,
        documents: [],
      };
    case 'text':
      return {
        title: 'We don’t hold this text',
        message: 'Open its details for a link to the official source.',
        documents: gap.documents,
      };
    case 'edition':
      return {
        title: `We don’t hold a ${gap.year} edition`,
        message: 'Numbering changes between editions. The library lists:',
        documents: gap.documents,
      };
    case 'state':
      return {
        title: `Not held for ${gap.state === 'FCT' ? 'the FCT' : `${gap.state} State`}`,
        message: 'The library doesn’t have this law or these rules. Another State’s may differ.',
        documents: [],
      };
    case 'case':
      return {
        title: 'That case is not in this library',
        message:
          'We hold only some reported cases, so it may well exist. Check the spelling, or type just the two names.',
        documents: [],
      };
    case 'caseName':
      return {
        title: 'The name and the citation don’t match',
        message: 'In this library, that citation belongs to the case below.',
        documents: [],
      };
    case 'caseCitation':
      return {
        title: 'We can’t confirm that citation',
        message:
          'We hold a case of that name, but the same parties can have several decisions. Check the court and the date.',
        documents: [],
      };
    case 'casePage':
      return {
        title: 'We can match the Part, but not the page',
        message: 'A Part reports several cases. Check the name of the case that we hold from it.',
        documents: [],
      };
    case 'instrument':
      return {
        title: 'That law isn’t in this library',
        message: 'Check the name, or try a distinctive word from its title.',
        documents: [],
      };
  }
}
