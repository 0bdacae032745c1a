import { getDocument, getSection } from '@/lib/library/documents';
import {
  buildEditorialCitation,
  buildInstrumentCitation,
  type CitationBuilder,
} from '@/lib/reader/citation';

import { getDefinitionSource } from './terms';

/** Cites a statutory definition as its Act's provision, and a written one as model-written. */
export const buildTermCitation: CitationBuilder = async (library, target) => {
  const source = target.section && (await getDefinitionSource(library, target.section.id));
  const document = source && (await getDocument(library, source.documentId));
  const section = source && (await getSection(library, source.sectionId));
  if (target.section && document && section) {
    return buildInstrumentCitation(library, {
      document,
      section: { ...section, body: target.section.body },
      pinpoint: '',
    });
  }
  return buildEditorialCitation(target, {
    reference: `Coram law dictionary, ${target.document.title}`,
    passageLabel: 'Model-written definition, not an authority:',
  });
};
