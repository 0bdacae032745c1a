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

/** It matches a section only if the section also has each of `siblingPinpoints`. */
type Interpretation = Provision & { siblingPinpoints?: string[] };

const LETTER_PINPOINT_PATTERN = /^\(([a-z])\)(.*)$/;
const JOINED_MARKERS_PATTERN = /\((\d+)([a-z])\)/;
/** The markers after the first of a run at one level. "(i)", "(v)" and "(x)" may be a lower level. */
const SIBLING_MARKERS_PATTERN = /(?<=\(\d+\))(?:\(\d+\))+$|(?<=\([a-z]\))(?:\([a-hj-uwyz]\))+$/;

/** Returns "(1)(p)" and "(1)(q)" for "(1)(p)(q)", and only `pinpoint` when it has no such run. */
function expandSiblingMarkers(pinpoint: string): string[] {
  const firstPinpoint = pinpoint.replace(SIBLING_MARKERS_PATTERN, '');
  const parentPinpoint = firstPinpoint.slice(0, firstPinpoint.lastIndexOf('('));
  const siblingMarkers = pinpoint.slice(firstPinpoint.length).match(/\(\w+\)/g) ?? [];
  return [firstPinpoint, ...siblingMarkers.map((marker) => parentPinpoint + marker)];
}

/** Returns `provision`, and then what else its spelling can mean. */
function listInterpretations(provision: Provision): Interpretation[] {
  const { number, pinpoint } = provision;
  // "36(6c)" is 36(6)(c), and "251(1)(p)(q)" starts at 251(1)(p).
  const [otherPinpoint = pinpoint, ...siblingPinpoints] = expandSiblingMarkers(
    pinpoint.replace(JOINED_MARKERS_PATTERN, '($1)($2)'),
  );
  // "254(C)(1)" is 254C(1).
  const [, letter, innerPinpoint = ''] = LETTER_PINPOINT_PATTERN.exec(pinpoint) ?? [];
  return [
    provision,
    ...(otherPinpoint === pinpoint
      ? []
      : [{ ...provision, pinpoint: otherPinpoint, siblingPinpoints }]),
    ...(letter
      ? [{ ...provision, number: number + letter.toUpperCase(), pinpoint: innerPinpoint }]
      : []),
  ];
}

function locateInterpretation(body: string, { pinpoint, siblingPinpoints = [] }: Interpretation) {
  const hasSiblings = siblingPinpoints.every((sibling) => locatePinpoint(body, sibling) !== null);
  return hasSiblings ? locatePinpoint(body, pinpoint) : null;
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
      pinpoint: locateInterpretation(section.body, interpretation),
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
