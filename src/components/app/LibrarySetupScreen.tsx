import { StyleSheet, View } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { useLibraryStore } from '@/context/LibraryContext';
import type { LibraryState } from '@/lib/library/libraryStore';
import type { InstallStep } from '@/lib/library/openCurrentLibrary';
import { spacing } from '@/theme';

import { BrandHeader } from './BrandHeader';
import { CenteredScreen } from './CenteredScreen';

const STEPS: Record<InstallStep, { label: string; ratio: number }> = {
  copying: { label: 'Step 1 of 2: copying it to this phone', ratio: 1 / 3 },
  verifying: { label: 'Step 2 of 2: checking the copy', ratio: 2 / 3 },
};

type Props = { state: LibraryState };

export function LibrarySetupScreen({ state }: Props) {
  const { openLibrary } = useLibraryStore();
  return (
    <CenteredScreen>
      {state.status === 'failed' && (
        <ErrorState
          title="The library isn’t set up yet"
          error={state.error}
          onRetry={() => void openLibrary()}
        />
      )}
      {state.status === 'installing' && (
        <>
          <BrandHeader />
          <View style={styles.progress}>
            <Typography variant="title" style={styles.text}>
              Setting up your library
            </Typography>
            <ProgressBar label="Setting up your library" ratio={STEPS[state.step].ratio} />
            <Typography variant="caption" color="textSecondary" style={styles.text}>
              {STEPS[state.step].label}. This needs no connection.
            </Typography>
          </View>
        </>
      )}
    </CenteredScreen>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.md, paddingHorizontal: spacing.xxl },
  text: { textAlign: 'center' },
});
