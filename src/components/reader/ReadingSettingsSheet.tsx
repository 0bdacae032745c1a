import { TextSizeControl } from '@/components/settings/TextSizeControl';
import { ThemeControl } from '@/components/settings/ThemeControl';
import { Sheet, type SheetState } from '@/components/ui/Sheet';

type Props = SheetState;

export function ReadingSettingsSheet({ isOpen, onClose }: Props) {
  return (
    <Sheet title="Reading settings" isOpen={isOpen} onClose={onClose}>
      <TextSizeControl />
      <ThemeControl />
    </Sheet>
  );
}
