import { router } from 'expo-router';
import { View } from 'react-native';

import { StatusBadge } from '@/components/library/StatusBadge';
import { Icon } from '@/components/ui/Icon';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { Typography } from '@/components/ui/Typography';
import type { LibraryCategory } from '@/constants/libraryCategories';
import type { ReaderLocation } from '@/lib/library/readerLocation';
import { describeGap } from '@/lib/references/describeGap';
import type { ReferenceGap } from '@/lib/references/referenceAnswer';
import { createThemedStyles, radius, spacing } from '@/theme';

type LibraryLink = { category: LibraryCategory; title: string };

/** For the gaps that name no document to open. */
const LIBRARY_LINKS: Partial<Record<ReferenceGap['kind'], LibraryLink>> = {
  case: { category: 'cases', title: 'Browse the cases we hold' },
  instrument: { category: 'acts', title: 'Browse the Acts' },
  state: { category: 'rules', title: 'Browse the court rules we hold' },
};

type Props = {
  gap: ReferenceGap;
  /** True when provisions or cases are listed below, which makes a link to the Library needless. */
  hasTargets: boolean;
  onOpen: (location: ReaderLocation) => void;
};

export function GapNotice({ gap, hasTargets, onOpen }: Props) {
  const styles = useStyles();
  const { title, message, documents } = describeGap(gap);
  const libraryLink = LIBRARY_LINKS[gap.kind];
  return (
    <View style={styles.gap}>
      <View role="alert" style={styles.notice}>
        <Icon name="alert-circle-outline" size={20} color="warning" />
        <View style={styles.noticeTexts}>
          <Typography variant="bodyStrong" color="warning">
            {title}
          </Typography>
          <Typography variant="caption" color="warning">
            {message}
          </Typography>
        </View>
      </View>
      {libraryLink && !hasTargets && (
        <ListRow
          isFirst
          isLast
          hasChevron
          icon="library-outline"
          title={libraryLink.title}
          onPress={() =>
            router.dismissTo({ pathname: '/library', params: { category: libraryLink.category } })
          }
        />
      )}
      {documents.length > 0 && (
        <View>
          {documents.map((document, index) => (
            <ListRow
              key={document.id}
              {...getRowEdges(index, documents.length)}
              title={document.title}
              subtitle={document.subtitle}
              badge={<StatusBadge status={document.status} />}
              hasChevron
              onPress={() => onOpen({ documentId: document.id })}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  gap: { gap: spacing.md, paddingTop: spacing.sm },
  notice: {
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.warningContainer,
  },
  noticeTexts: { flex: 1, gap: 2 },
}));
