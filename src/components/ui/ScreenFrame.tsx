import type { ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/theme';

type Props = {
  children: ReactNode;
  /** True when a tab bar or toolbar below already clears the home indicator. */
  hasBottomBar?: boolean;
};

/** The root of every screen: background, safe areas and keyboard avoidance. */
export function ScreenFrame({ children, hasBottomBar }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = hasBottomBar ? 0 : insets.bottom;
  return (
    // Android draws edge to edge and does not resize for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View
        style={[
          styles.screen,
          {
            paddingTop: insets.top,
            paddingBottom: bottomInset,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));
