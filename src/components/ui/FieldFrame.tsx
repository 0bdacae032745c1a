import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import { Typography } from './Typography';

export type FieldDescription = {
  label: string;
  isRequired?: boolean;
  hint?: string;
  errorMessage?: string;
};

type Props = FieldDescription & { isFocused?: boolean; children: ReactNode };

/** A form field's label, outline, and hint or error. */
export function FieldFrame({ label, isRequired, hint, errorMessage, isFocused, children }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Typography variant="bodyMedium">
        {label}
        {isRequired && (
          <Typography variant="bodyMedium" color="error" aria-hidden>
            {' '}
            *
          </Typography>
        )}
      </Typography>
      <View
        style={[
          styles.outline,
          isFocused && styles.focusedOutline,
          errorMessage ? styles.invalidOutline : null,
        ]}
      >
        {children}
      </View>
      {errorMessage ? (
        <Typography variant="caption" color="error" role="alert">
          {errorMessage}
        </Typography>
      ) : null}
      {hint && !errorMessage ? (
        <Typography variant="caption" color="textSecondary">
          {hint}
        </Typography>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: spacing.xs + 2 },
  outline: {
    minHeight: sizes.input,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focusedOutline: { borderColor: colors.primary },
  invalidOutline: { borderColor: colors.error },
}));
