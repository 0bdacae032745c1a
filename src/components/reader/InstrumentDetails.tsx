import { router } from 'expo-router';
import { View } from 'react-native';

import type { LibraryDocument } from '@contracts/library';

import { StatusBadge } from '@/components/library/StatusBadge';
import { Card } from '@/components/ui/Card';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Typography } from '@/components/ui/Typography';
import { useInstrument } from '@/hooks/reader/useReaderQueries';
import type { Instrument } from '@/lib/library/documents';
import {
  buildReaderHref,
  parseContentLink,
  type ReaderLocation,
} from '@/lib/library/readerLocation';
import { listCopyWarnings } from '@/lib/reader/instrumentStatus';

import { VerifyFooter } from './VerifyFooter';

const RELATIONS = [
  ['replacedBy', 'Replaced by'],
  ['amendedBy', 'Amended by'],
  ['amends', 'Amends'],
  ['replaces', 'Replaces'],
] as const;

type Props = {
  document: LibraryDocument;
  /** Called before a link opens another Reader. */
  onNavigate?: () => void;
};

export function InstrumentDetails({ document, onNavigate }: Props) {
  const query = useInstrument(document.id);

  function openLocation(location: ReaderLocation) {
    onNavigate?.();
    router.push(buildReaderHref(location));
  }

  return (
    <QueryView query={query} skeleton={<ListSkeleton rowCount={3} hasMargins={false} />}>
      {(instrument) =>
        instrument && (
          <>
            <Card>
              <StatusBadge status={document.status} />
              <Typography selectable>{instrument.statusNote}</Typography>
            </Card>
            {listCopyWarnings(instrument.copy).map((warning) => (
              <Notice key={warning} icon="warning-outline" message={warning} />
            ))}
            <RelatedInstruments instrument={instrument} onOpen={openLocation} />
            {instrument.copy && <CopyDetails copy={instrument.copy} />}
            <OfficialSource document={document} />
          </>
        )
      }
    </QueryView>
  );
}

type RelatedProps = { instrument: Instrument; onOpen: (location: ReaderLocation) => void };

function RelatedInstruments({ instrument, onOpen }: RelatedProps) {
  const { repealingSectionId } = instrument;
  return (
    <>
      {repealingSectionId && (
        <ListRow
          isFirst
          isLast
          hasChevron
          icon="document-text-outline"
          title="Read the repealing section"
          onPress={() => onOpen(parseContentLink(repealingSectionId))}
        />
      )}
      {RELATIONS.filter(([relation]) => instrument[relation].length > 0).map(
        ([relation, label]) => (
          <View key={relation}>
            <GroupTitle title={label} />
            {instrument[relation].map(({ documentId, title }, index, related) => (
              <ListRow
                key={documentId ?? title}
                {...getRowEdges(index, related.length)}
                title={title}
                subtitle={documentId ? undefined : 'Not in this library'}
                hasChevron={documentId !== null}
                onPress={documentId ? () => onOpen({ documentId }) : undefined}
              />
            ))}
          </View>
        ),
      )}
    </>
  );
}

function CopyDetails({ copy }: { copy: NonNullable<Instrument['copy']> }) {
  return (
    <View>
      <GroupTitle title="Our copy" />
      <ListRow isFirst title="Text as at" subtitle={copy.textAsAt ?? 'The source gives no date'} />
      <ListRow
        isLast
        title="Copied from"
        subtitle={[copy.sourceName, copy.licence].filter(Boolean).join(' · ')}
      />
    </View>
  );
}

export function OfficialSource({ document }: Pick<Props, 'document'>) {
  const { data: instrument } = useInstrument(document.id);
  const message =
    document.sectionCount > 0
      ? 'Our copy is unofficial and hasn’t been compared with the Gazette. Check it before you rely on it.'
      : 'The official publisher’s site needs a connection.';
  return <VerifyFooter message={message} source={instrument?.officialSource} />;
}
