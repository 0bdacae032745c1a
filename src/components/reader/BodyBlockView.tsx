import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useTextScale } from '@/hooks/reader/useTextScale';
import type { BodyBlock, ParagraphBlock } from '@/lib/reader/sectionBody';
import { createThemedStyles, fonts, spacing } from '@/theme';

import { BodyTable } from './BodyTable';

const MARKER_WIDTH = 34;
const BULLET_WIDTH = 18;
const INDENT_WIDTH = 30;
/** Below this width, in points at 100% text, the marker runs into the text instead of hanging. */
const MINIMUM_HANGING_WIDTH = 250;
/** Each level takes at most this share of the screen, so deep paragraphs stay readable. */
const MAXIMUM_INDENT_RATIO = 0.075;
const COMPACT_INDENT_WIDTH = 12;
const MAXIMUM_DEPTH = 4;

type Props = {
  block: BodyBlock;
  scale: number;
  /** True when a table's first row is known to hold its column headings. */
  hasHeaderRow?: boolean;
  /** Decorates one of the block's texts. `textIndex` counts table cells in reading order. */
  renderText?: (text: string, textIndex: number) => ReactNode;
};

export function BodyBlockView({
  block,
  scale,
  hasHeaderRow = false,
  renderText = (text) => text,
}: Props) {
  const styles = useStyles();
  if (block.type === 'table') {
    return (
      <BodyTable
        rows={block.rows}
        scale={scale}
        hasHeaderRow={hasHeaderRow}
        renderText={renderText}
      />
    );
  }
  if (block.type === 'subheading') {
    return (
      <Typography selectable variant="law" role="heading" scale={scale} style={styles.subheading}>
        {renderText(block.text, 0)}
      </Typography>
    );
  }
  return (
    <Paragraph block={block} scale={scale}>
      {renderText(block.text, 0)}
    </Paragraph>
  );
}

type ParagraphProps = { block: ParagraphBlock; scale: number; children: ReactNode };

function Paragraph({ block: { marker, depth, isProviso }, scale, children }: ParagraphProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const totalScale = useTextScale(scale);
  const isCompact = width / totalScale < MINIMUM_HANGING_WIDTH;
  const isHanging = marker !== null && (!isCompact || marker === '•');
  const indentWidth = isCompact
    ? COMPACT_INDENT_WIDTH
    : Math.min(INDENT_WIDTH * totalScale, width * MAXIMUM_INDENT_RATIO);

  const markerText = marker !== null && (
    <Typography
      variant="law"
      color="textSecondary"
      scale={scale}
      style={isHanging && { minWidth: (marker === '•' ? BULLET_WIDTH : MARKER_WIDTH) * totalScale }}
    >
      {marker}{' '}
    </Typography>
  );

  return (
    <View
      style={[
        styles.paragraph,
        isProviso && styles.proviso,
        { marginLeft: Math.min(depth, MAXIMUM_DEPTH) * indentWidth },
      ]}
    >
      {isHanging && markerText}
      <Typography selectable variant="law" scale={scale} style={styles.text}>
        {!isHanging && markerText}
        {children}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  paragraph: { flexDirection: 'row' },
  proviso: { paddingLeft: spacing.md, borderLeftWidth: 2, borderLeftColor: colors.border },
  text: { flex: 1 },
  subheading: { paddingTop: spacing.sm, fontFamily: fonts.serifSemiBold },
}));
