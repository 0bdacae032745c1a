import { STATES } from '@contracts/jurisdictions';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { SelectField } from '@/components/ui/SelectField';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import { formatJurisdiction } from '@/lib/library/labels';
import { spacing } from '@/theme';

import { TextSizeControl } from './TextSizeControl';
import { ThemeControl } from './ThemeControl';

const HOME_STATE_OPTIONS = [
  { value: null, label: 'Not chosen' },
  ...(['FCT', ...STATES] as const).map((value) => ({ value, label: formatJurisdiction(value) })),
];

export function ReadingSettings() {
  const { settings, updateSettings } = useSettings();
  return (
    <View>
      <GroupTitle title="Reading" />
      <Card style={styles.card}>
        <ThemeControl />
        <View>
          <TextSizeControl />
          <Typography variant="law" scale={settings.fontScale}>
            The law is shown at this size.
          </Typography>
        </View>
        <SelectField
          label="Home State"
          hint="Its rules come first when you type a reference such as “O.5 r.2”."
          options={HOME_STATE_OPTIONS}
          value={settings.homeState}
          onChange={(homeState) => updateSettings({ homeState })}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
});
