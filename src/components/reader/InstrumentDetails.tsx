import { router } from 'expo-router';
import { View } from 'react-native';

import type { LibraryDocument } from '@contracts/library';

import { StatusBadge } from '@/components/library/StatusBadge';
import { Card } from '@/components/ui/Card';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { Icon } from '@/components/ui/Icon';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { QueryView } from '@/components/ui/QueryView';
import { Typography } from '@/components/ui/Typography';
import { useInstrumentQuery } from '@/hooks/reader/useReaderQueries';
import type { Instrument } from '@/lib/library/documents';
import {
  buildReaderHref,
  parseContentLink,
  type ReaderLocation,
} from '@/lib/library/readerLocation';
import { listCopyWarnings } from '@/lib/reader/instrumentStatus';

import { OfficialSource } from './OfficialSource';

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
  const query = useInstrumentQuery(document.id);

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
            <RelatedInstruments instrument={instrument} onOpen={openLocation} />
            {instrument.copy && <CopyDetails copy={instrument.copy} />}
            <CopyWarnings warnings={listCopyWarnings(instrument.copy)} />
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

function CopyWarnings({ warnings }: { warnings: string[] }) {
  if (warnings.length === 0) return null;
  return (
    <View>
      <GroupTitle title="Known faults and notes" />
      {warnings.map((warning, index) => (
        <ListRow
          key={warning}
          {...getRowEdges(index, warnings.length)}
          leading={<Icon name="warning-outline" size={18} color="warning" />}
        >
          <Typography selectable variant="caption">
            {warning}
          </Typography>
        </ListRow>
      ))}
    </View>
  );
}
