import { StyleSheet } from 'react-native';

import type { ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

type Props = {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isDisabled?: boolean;
};

export function IconButton({ icon, label, onPress, color, size = 24, isDisabled }: Props) {
  return (
    <Touchable aria-label={label} onPress={onPress} disabled={isDisabled} style={styles.button}>
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
