import { Fragment } from 'react';

import { BodyBlockView } from '@/components/reader/BodyBlockView';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import type { BodyBlock } from '@/lib/reader/sectionBody';

/** The card is narrower than the Reader's page. */
const TEXT_SCALE = 0.92;

type Props = { runs: BodyBlock[][] };

/** An ellipsis marks the text omitted between two runs. */
export function QuotedRuns({ runs }: Props) {
  const scale = useSettings().settings.fontScale * TEXT_SCALE;
  return runs.map((blocks, runIndex) => (
    <Fragment key={runIndex}>
      {runIndex > 0 && <Typography color="textSecondary">…</Typography>}
      {blocks.map((block, blockIndex) => (
        <BodyBlockView key={blockIndex} block={block} scale={scale} />
      ))}
    </Fragment>
  ));
}
