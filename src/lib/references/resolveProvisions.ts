import type { Section } from '@contracts/library';

import type { SqlDatabase } from '@/services/types';

import { formatProvision, type Provision, type ProvisionMention } from './findProvisions';
import type { DirectoryEntry } from './instrumentDirectory';
import { findProvisionSections, listProvisionsBetween, locatePinpoint } from './provisionLookup';
import {
  listLinkedDocuments,
  MAXIMUM_TARGET_COUNT,
  type ReferenceAnswer,
  type ReferenceGap,
} from './referenceAnswer';

type LocatedProvision = { section: Section; pinpoint: string | null };

const LETTER_PINPOINT_PATTERN = /^\(([a-z])\)(.*)$/;
const JOINED_MARKERS_PATTERN = /\((\d+)([a-z])\)/;
/** The markers after the first of a run at one level. "(i)", "(v)" and "(x)" may be a lower level. */
const SIBLING_MARKERS_PATTERN = /(?<=\(\d+\))(?:\(\d+\))+$|(?<=\([a-z]\))(?:\([a-hj-uwyz]\))+$/;

/** Returns `provision`, and then what else its spelling can mean. */
function listInterpretations(provision: Provision): Provision[] {
  const { number, pinpoint } = provision;
  // "36(6c)" is 36(6)(c), and "251(1)(p)(q)" starts at 251(1)(p).
  const otherPinpoint = pinpoint
    .replace(JOINED_MARKERS_PATTERN, '($1)($2)')
    .replace(SIBLING_MARKERS_PATTERN, '');
  // "254(C)(1)" is 254C(1).
  const [, letter, innerPinpoint = ''] = LETTER_PINPOINT_PATTERN.exec(pinpoint) ?? [];
  return [
    provision,
    ...(otherPinpoint === pinpoint ? [] : [{ ...provision, pinpoint: otherPinpoint }]),
    ...(letter
      ? [{ ...provision, number: number + letter.toUpperCase(), pinpoint: innerPinpoint }]
      : []),
  ];
}

/** A located `pinpoint` of null means that the section lacks the subsection. */
async function locateProvision(
  library: SqlDatabase,
  documentIds: string[],
  provision: Provision,
): Promise<LocatedProvision[]> {
  let wholeSections: LocatedProvision[] = [];
  for (const interpretation of listInterpretations(provision)) {
    const sections = await findProvisionSections(library, documentIds, interpretation);
    const located = sections.map((section) => ({
      section,
      pinpoint: locatePinpoint(section.body, interpretation.pinpoint),
    }));
    const exactMatches = located.filter(({ pinpoint }) => pinpoint !== null);
    if (exactMatches.length > 0) return exactMatches;
    if (located.length > 0) wholeSections = located;
  }
  return wholeSections;
}

/** Looks each of `provisions` up in every candidate, and expands ranges. */
export async function resolveProvisions(
  library: SqlDatabase,
  candidates: DirectoryEntry[],
  provisions: ProvisionMention[],
): Promise<ReferenceAnswer> {
  const documentIds = candidates.map((entry) => entry.document.id);
  const found: LocatedProvision[] = [];
  const gaps: ReferenceGap[] = [];

  for (const provision of provisions) {
    const located = await locateProvision(library, documentIds, provision);
    const label = formatProvision({ ...provision, pinpoint: '' });
    const [first] = located;
    if (!first) gaps.push({ kind: 'provision', label, documents: listLinkedDocuments(candidates) });
    if (first?.pinpoint === null)
      gaps.push({ kind: 'subsection', label, pinpoint: provision.pinpoint });

    for (const { section, pinpoint } of located) {
      const rangeStart = found
        .filter((item) => item.section.documentId === section.documentId)
        .at(-1);
      if (provision.isRangeEnd && rangeStart) {
        const between = await listProvisionsBetween(
          library,
          rangeStart.section,
          section,
          MAXIMUM_TARGET_COUNT,
        );
        found.push(...between.map((innerSection) => ({ section: innerSection, pinpoint: null })));
      }
      found.push({ section, pinpoint });
    }
  }

  const targets = candidates.flatMap(({ document }) =>
    found
      .filter(({ section }) => section.documentId === document.id)
      .map(({ section, pinpoint }) => ({ document, section, pinpoint: pinpoint || null })),
  );
  return {
    targets: targets.slice(0, MAXIMUM_TARGET_COUNT),
    isAmbiguous: candidates.length > 1 && targets.length > 0,
    gaps,
  };
}
