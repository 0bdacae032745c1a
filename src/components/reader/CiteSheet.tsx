import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { PillGroup } from '@/components/ui/PillGroup';
import { QueryView } from '@/components/ui/QueryView';
import { Sheet, type SheetState } from '@/components/ui/Sheet';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { useCitationQuery } from '@/hooks/reader/useReaderQueries';
import { type CitationTarget, formatFullCitation } from '@/lib/reader/citation';
import { listPinpoints } from '@/lib/reader/excerpt';
import { sizes, spacing } from '@/theme';

import { DOCUMENT_PARTS } from './documentParts';
import { ReaderSkeleton } from './ReaderSkeleton';

type Props = SheetState & { target: CitationTarget };

export function CiteSheet({ isOpen, onClose, target }: Props) {
  return (
    <Sheet title="Cite" isOpen={isOpen} onClose={onClose}>
      <CitationOptions target={target} onClose={onClose} />
    </Sheet>
  );
}

function CitationOptions({ target, onClose }: Omit<Props, 'isOpen'>) {
  const { device, sharing } = useServices();
  const showToast = useToast();
  const { document, section } = target;
  const pinpoints = section?.kind === 'provision' ? listPinpoints(section.body) : [];
  const [pinpoint, setPinpoint] = useState(
    pinpoints.includes(target.pinpoint) ? target.pinpoint : '',
  );
  const query = useCitationQuery(DOCUMENT_PARTS[document.type].buildCitation, {
    ...target,
    pinpoint,
  });

  const { mutate: copyText } = useMutation({
    mutationFn: (text: string) => device.copyText(text),
    onSuccess() {
      device.playHaptic('success');
      showToast({ message: 'Copied' });
      onClose();
    },
  });
  const { mutate: shareText } = useMutation({
    mutationFn: (text: string) => sharing.shareText(text),
  });

  return (
    <>
      {section && pinpoints.length > 0 && (
        <View style={styles.pinpoints}>
          <PillGroup
            isScrollable
            label="Part to cite"
            options={['', ...pinpoints].map((value) => ({
              value,
              label: value || `All of ${section.label}`,
            }))}
            value={pinpoint}
            onChange={setPinpoint}
          />
        </View>
      )}
      <QueryView query={query} skeleton={<ReaderSkeleton />}>
        {(citation) => (
          <>
            <Card style={styles.preview}>
              {citation.passage !== null && (
                <Typography variant="excerpt" numberOfLines={6} maxFontSizeMultiplier={1.2}>
                  {citation.passage}
                </Typography>
              )}
              <Typography selectable variant="captionStrong" maxFontSizeMultiplier={1.2}>
                {citation.reference}
              </Typography>
            </Card>
            {citation.passage !== null && (
              <Button
                icon="copy-outline"
                label="Copy text and citation"
                onPress={() => copyText(formatFullCitation(citation))}
              />
            )}
            <View style={styles.actions}>
              <Button
                variant="secondary"
                label="Copy citation"
                onPress={() => copyText(citation.reference)}
                style={styles.action}
              />
              <Button
                variant="secondary"
                icon="share-outline"
                label="Share"
                onPress={() => shareText(formatFullCitation(citation))}
                style={styles.action}
              />
            </View>
          </>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  pinpoints: { marginHorizontal: -sizes.screenMargin },
  preview: { gap: spacing.md },
  actions: { flexDirection: 'row', gap: spacing.sm },
  action: { flex: 1 },
});
