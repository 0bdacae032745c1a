/** Where the Reader opens. */
export type ReaderLocation = {
  documentId: string;
  sectionId?: string | null;
  /** A subsection or paragraph within the section: "(6)(c)". */
  pinpoint?: string | null;
  /** The search query whose matches the Reader highlights. */
  highlight?: string;
  isExactPhrase?: boolean;
};

/** Parses `cama-2020`, `cama-2020/s-27` or `cama-2020/s-27(2)(a)`, the form that content uses. */
export function parseContentLink(link: string): ReaderLocation {
  const [, documentId = '', sectionSlug, pinpoint] = /^([^/(]+)(\/[^(]+)?(\(.*)?$/.exec(link) ?? [];
  return {
    documentId,
    sectionId: sectionSlug ? documentId + sectionSlug : null,
    pinpoint: pinpoint ?? null,
  };
}

export function buildReaderHref(location: ReaderLocation) {
  const { documentId, sectionId, pinpoint, highlight, isExactPhrase } = location;
  return {
    pathname: '/reader/[documentId]',
    params: {
      documentId,
      ...(sectionId ? { sectionId } : {}),
      ...(pinpoint ? { pinpoint } : {}),
      ...(highlight ? { highlight } : {}),
      ...(isExactPhrase ? { mode: 'phrase' } : {}),
    },
  } as const;
}
