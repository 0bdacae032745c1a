import { router } from 'expo-router';

import { StandingBadges } from '@/components/cases/StandingBadges';
import { STATUS_TONES } from '@/components/library/StatusBadge';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet, type SheetState } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import { useReferencePreviewQuery } from '@/hooks/reader/useReaderQueries';
import { buildReaderHref, type ReaderLocation } from '@/lib/library/readerLocation';
import { selectExcerptBlocks } from '@/lib/reader/excerpt';
import { summarizeStatus } from '@/lib/reader/instrumentStatus';

import { BodyBlockView } from './BodyBlockView';
import { ProvisionWarnings } from './ProvisionWarnings';
import { ReaderSkeleton } from './ReaderSkeleton';
import { SectionHeading } from './SectionHeading';

const PREVIEW_BLOCK_COUNT = 6;
const PREVIEW_SCALE = 0.9;

type Props = SheetState & { location: ReaderLocation };

export function ReferencePreviewSheet({ isOpen, onClose, location }: Props) {
  const scale = useSettings().settings.fontScale * PREVIEW_SCALE;
  const query = useReferencePreviewQuery(location);
  const { document, instrument, section } = query.data ?? {};
  const pinpoint = location.pinpoint ?? '';
  const blocks = selectExcerptBlocks(section?.body ?? '', pinpoint);
  const label = section ? section.label + pinpoint : document?.shortTitle;

  function openReference() {
    onClose();
    router.push(buildReaderHref(location));
  }

  return (
    <Sheet title={document?.shortTitle ?? 'Preview'} isOpen={isOpen} onClose={onClose}>
      <QueryView query={query} skeleton={<ReaderSkeleton />}>
        {() =>
          document ? (
            <>
              {(document.type === 'case' || document.type === 'note') && (
                <Badge label="Model-written, not an authority" tone="neutral" />
              )}
              <StandingBadges caseId={document.id} sectionId={section?.id} />
              {document.status && (
                <Notice
                  tone={STATUS_TONES[document.status]}
                  message={summarizeStatus(document.status, instrument?.copy ?? null)}
                />
              )}
              {section && (
                <SectionHeading
                  section={{ ...section, label: section.label + pinpoint }}
                  scale={scale}
                />
              )}
              {section && <ProvisionWarnings section={section} />}
              {blocks.slice(0, PREVIEW_BLOCK_COUNT).map((block, index) => (
                <BodyBlockView key={index} block={block} scale={scale} />
              ))}
              {blocks.length > PREVIEW_BLOCK_COUNT && (
                <Typography variant="caption" color="textSecondary">
                  The text continues. Open it to read the rest.
                </Typography>
              )}
              <Button label={`Open ${label}`} onPress={openReference} />
            </>
          ) : (
            <Notice tone="neutral" message="Item no longer available" />
          )
        }
      </QueryView>
    </Sheet>
  );
}
