import { useSyncExternalStore } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { useUpdateStore } from '@/context/UpdateContext';
import { describeError } from '@/lib/errors/describeError';
import { formatMegabytes } from '@/lib/format/numbers';

const STEP_LABELS = { downloading: 'Downloading', unpacking: 'Unpacking', verifying: 'Checking' };

export function ContentUpdatePanel() {
  const { getState, subscribe, checkForUpdate, startUpdate, cancelUpdate } = useUpdateStore();
  const state = useSyncExternalStore(subscribe, getState);

  if (state.status === 'available') {
    return (
      <>
        <Notice
          tone="primary"
          message={`Edition ${state.edition.version} is available. Your bookmarks and notes stay as they are.`}
        />
        <Button
          icon="download-outline"
          label={`Download ${formatMegabytes(state.edition.size)}`}
          onPress={() => void startUpdate()}
        />
      </>
    );
  }
  if (state.status === 'installing') {
    const { step, ratio } = state.progress;
    return (
      <>
        <Typography variant="caption" color="textSecondary">
          {STEP_LABELS[step]} edition {state.edition.version}
          {step === 'verifying' ? '…' : ` · ${Math.floor(ratio * 100)}%`}
        </Typography>
        <ProgressBar label={STEP_LABELS[step]} ratio={ratio} />
        <Button
          variant="secondary"
          label="Cancel"
          onPress={cancelUpdate}
          isDisabled={step === 'verifying'}
        />
      </>
    );
  }
  if (state.status === 'cancelling')
    return <Button variant="secondary" label="Cancelling" onPress={cancelUpdate} isBusy />;

  return (
    <>
      {state.status === 'current' && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          message="You have the latest edition."
        />
      )}
      {state.status === 'installed' && (
        <Notice
          tone="success"
          icon="checkmark-circle-outline"
          message="Your library has been updated."
        />
      )}
      {state.status === 'incompatible' && (
        <Notice message="A newer edition needs a newer version of Coram. Update the app first." />
      )}
      {state.status === 'failed' && (
        <Notice
          tone="error"
          icon="alert-circle-outline"
          message={`${describeError(state.error)} Your library is unchanged.`}
        />
      )}
      <Button
        variant="secondary"
        label="Check for content update"
        onPress={() => void checkForUpdate()}
        isBusy={state.status === 'checking'}
      />
    </>
  );
}
