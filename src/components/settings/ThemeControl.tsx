import { View } from 'react-native';

import { PillGroup } from '@/components/ui/PillGroup';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';

const THEME_OPTIONS = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const;

export function ThemeControl() {
  const { settings, updateSettings } = useSettings();
  return (
    <View>
      <Typography variant="bodyMedium">Theme</Typography>
      <PillGroup
        label="Theme"
        options={THEME_OPTIONS}
        value={settings.theme}
        onChange={(theme) => updateSettings({ theme })}
      />
    </View>
  );
}
