import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import { FONT_SCALE } from '@/lib/settings/settings';
import { sizes, useColors } from '@/theme';

const convertToPercentage = (scale: number) => Math.round(scale * 100);

const MINIMUM_PERCENTAGE = convertToPercentage(FONT_SCALE.minimum);
const MAXIMUM_PERCENTAGE = convertToPercentage(FONT_SCALE.maximum);
const STEP_PERCENTAGE = convertToPercentage(FONT_SCALE.step);

export function TextSizeControl() {
  const colors = useColors();
  const { settings, updateSettings } = useSettings();
  const percentage = convertToPercentage(settings.fontScale);
  const setPercentage = (value: number) => updateSettings({ fontScale: Math.round(value) / 100 });

  return (
    <View>
      <View style={styles.labels}>
        <Typography variant="bodyMedium">Text size</Typography>
        <Typography variant="bodyStrong" color="primary">
          {percentage}%
        </Typography>
      </View>
      <View style={styles.controls}>
        <IconButton
          icon="remove"
          label="Smaller text"
          isDisabled={percentage <= MINIMUM_PERCENTAGE}
          onPress={() => setPercentage(percentage - STEP_PERCENTAGE)}
        />
        <Slider
          accessibilityLabel="Text size"
          aria-valuemin={MINIMUM_PERCENTAGE}
          aria-valuemax={MAXIMUM_PERCENTAGE}
          aria-valuenow={percentage}
          minimumValue={MINIMUM_PERCENTAGE}
          maximumValue={MAXIMUM_PERCENTAGE}
          step={STEP_PERCENTAGE}
          value={percentage}
          onValueChange={setPercentage}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          style={styles.slider}
        />
        <IconButton
          icon="add"
          label="Larger text"
          isDisabled={percentage >= MAXIMUM_PERCENTAGE}
          onPress={() => setPercentage(percentage + STEP_PERCENTAGE)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  controls: { flexDirection: 'row', alignItems: 'center' },
  slider: { flex: 1, height: sizes.touchTarget },
});
