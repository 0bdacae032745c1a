import { Fragment } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { DraftDocument } from '@/lib/drafts/documentModel';
import { createThemedStyles, spacing } from '@/theme';

import { PreviewBlock } from './PreviewBlock';

type Props = { document: DraftDocument; showsPartNames?: boolean };

export function DocumentPreview({ document, showsPartNames }: Props) {
  const styles = useStyles();
  return (
    <View role="document" aria-label="Document preview" style={styles.page}>
      {document.blocks.map((block, index) => (
        <Fragment key={index}>
          {block.startsPage && <View style={styles.pageBreak} />}
          {showsPartNames && block.partName ? (
            <View style={index > 0 && styles.partName}>
              <Badge label={block.partName} />
            </View>
          ) : null}
          <PreviewBlock block={block} />
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
    borderRadius: 6,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pageBreak: {
    height: spacing.md,
    marginHorizontal: -spacing.lg,
    marginVertical: spacing.md,
    borderTopWidth: 1,
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  partName: { marginTop: spacing.sm },
}));
