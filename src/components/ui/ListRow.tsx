import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, spacing } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

/** Consecutive rows draw one card, so that a virtualised list needs no wrapper. */
export type RowEdges = { isFirst?: boolean; isLast?: boolean };

export function getRowEdges(index: number, rowCount: number): RowEdges {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

type Props = RowEdges & {
  title?: string;
  /** Truncates a long title. By default it is shown whole. */
  titleLineCount?: number;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Follows the subtitle. */
  badge?: ReactNode;
  /** Sits between the title and the subtitle. */
  children?: ReactNode;
  /** Sits outside the pressable area, so it can be a control of its own. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isDestructive?: boolean;
  onPress?: () => void;
};

export function ListRow(props: Props) {
  const { title, titleLineCount, subtitle, icon, leading, badge, children, trailing } = props;
  const { hasChevron, isDestructive, isFirst, isLast, onPress } = props;
  const styles = useStyles();

  const content = (
    <>
      {leading}
      {icon && <Icon name={icon} color={isDestructive ? 'error' : 'primary'} />}
      <View style={styles.texts}>
        {title ? (
          <Typography
            variant="bodyStrong"
            color={isDestructive ? 'error' : 'text'}
            numberOfLines={titleLineCount}
          >
            {title}
          </Typography>
        ) : null}
        {children}
        {subtitle || badge ? (
          <View style={styles.metadata}>
            {subtitle ? (
              <Typography variant="caption" color="textSecondary" style={styles.subtitle}>
                {subtitle}
              </Typography>
            ) : null}
            {badge}
          </View>
        ) : null}
      </View>
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </>
  );

  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {onPress ? (
        <Touchable onPress={onPress} style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      {!isFirst && <View style={styles.divider} />}
    </View>
  );
}

const ROW_PADDING = 14;

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: { borderTopWidth: 1, borderTopLeftRadius: radius.lg, borderTopRightRadius: radius.lg },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.lg,
    borderBottomRightRadius: radius.lg,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: ROW_PADDING,
  },
  texts: { flex: 1, gap: 3 },
  metadata: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: 2,
  },
  subtitle: { flexShrink: 1 },
  trailing: { paddingRight: spacing.xs },
  divider: {
    position: 'absolute',
    left: ROW_PADDING,
    right: ROW_PADDING,
    top: 0,
    height: 1,
    backgroundColor: colors.border,
  },
}));
