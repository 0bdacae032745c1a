import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScrollContent } from '@/components/ui/ScrollContent';

type Props = { children: ReactNode };

export function CenteredScreen({ children }: Props) {
  return (
    <ScreenFrame>
      <ScrollContent contentContainerStyle={styles.content}>{children}</ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
