import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';

type Props = { stem: string };

export function QuestionStem({ stem }: Props) {
  const { fontScale } = useSettings().settings;
  return (
    <Typography selectable variant="law" scale={fontScale}>
      {stem}
    </Typography>
  );
}
