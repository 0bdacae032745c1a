import { View } from 'react-native';

import type { LibraryDocument } from '@contracts/library';

import { Notice } from '@/components/ui/Notice';
import { useSettings } from '@/context/SettingsContext';
import { useRequiredContext } from '@/context/useRequiredContext';
import { useRowLinksQuery } from '@/hooks/reader/useReaderQueries';
import { compareAddresses, type ReaderRow } from '@/lib/reader/readerRows';
import { createThemedStyles, sizes, spacing } from '@/theme';

import { BodyBlockView } from './BodyBlockView';
import { DOCUMENT_PARTS } from './documentParts';
import { InlineNotes } from './InlineNotes';
import { MarkedText } from './MarkedText';
import { OpeningWords } from './OpeningWords';
import { ProvisionWarnings } from './ProvisionWarnings';
import { ReaderTextContext } from './ReaderTextContext';
import { SectionHeading } from './SectionHeading';

type Props = { document: LibraryDocument; row: ReaderRow; isPinpoint: boolean };

export function ReaderRowView({ document, row, isPinpoint }: Props) {
  const styles = useStyles();
  const { TitleBlock, SectionIntro, SectionFooter, DocumentEnd } = DOCUMENT_PARTS[document.type];
  const { section } = row;

  switch (row.type) {
    case 'title':
      return (
        <View style={[styles.row, styles.spaciousRow]}>
          <TitleBlock document={document} />
          <InlineNotes documentId={document.id} sectionId={null} />
        </View>
      );
    case 'heading':
      return (
        <View style={[styles.row, styles.headingRow]}>
          <RowText row={row} />
          {section.kind === 'provision' && section.body === '' && (
            <Notice tone="neutral" message="Our copy has no text under this heading." />
          )}
          <ProvisionWarnings section={section} />
          {SectionIntro && <SectionIntro document={document} section={section} />}
        </View>
      );
    case 'block':
      return (
        <View style={[styles.row, isPinpoint && styles.pinpointRow]}>
          {isPinpoint && row.block.type === 'paragraph' && (
            <>
              <ProvisionWarnings section={section} />
              <OpeningWords body={section.body} pinpoint={row.block.pinpoint} />
            </>
          )}
          <RowText row={row} hasHeaderRow={document.type === 'note'} />
        </View>
      );
    case 'sectionEnd':
      return (
        <View style={styles.row}>
          <InlineNotes documentId={document.id} sectionId={section.id} />
          {SectionFooter && <SectionFooter document={document} section={section} />}
        </View>
      );
    case 'documentEnd':
      return (
        <View style={[styles.row, styles.spaciousRow]}>
          <DocumentEnd document={document} />
        </View>
      );
  }
}

type RowTextProps = {
  row: Extract<ReaderRow, { type: 'heading' | 'block' }>;
  hasHeaderRow?: boolean;
};

function RowText({ row, hasHeaderRow }: RowTextProps) {
  const { fontScale } = useSettings().settings;
  const { matchPhrases, activeMatch, previewReference } = useRequiredContext(
    ReaderTextContext,
    'DocumentReader',
  );
  const { data: linksByText } = useRowLinksQuery(row);
  const rowMatch = activeMatch && compareAddresses(activeMatch, row) === 0 ? activeMatch : null;

  const renderText = (text: string, textIndex: number) => (
    <MarkedText
      text={text}
      matches={matchPhrases(text)}
      activeMatchStart={rowMatch?.textIndex === textIndex ? rowMatch.start : undefined}
      links={linksByText?.[textIndex]}
      onPressLink={previewReference}
    />
  );

  if (row.type === 'block') {
    return (
      <BodyBlockView
        block={row.block}
        scale={fontScale}
        hasHeaderRow={hasHeaderRow}
        renderText={renderText}
      />
    );
  }
  return (
    <SectionHeading section={row.section} divisions={row.openedDivisions} scale={fontScale}>
      {renderText(row.section.heading, 0)}
    </SectionHeading>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: spacing.md, paddingHorizontal: sizes.screenMargin, paddingVertical: 6 },
  headingRow: { paddingTop: spacing.md },
  spaciousRow: { paddingVertical: spacing.lg },
  pinpointRow: { backgroundColor: colors.primaryContainer },
}));
