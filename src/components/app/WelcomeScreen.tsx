import { StyleSheet } from 'react-native';

import { DisclaimerList } from '@/components/settings/DisclaimerList';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useSettings } from '@/context/SettingsContext';

import { BrandHeader } from './BrandHeader';

export function WelcomeScreen() {
  const { updateSettings } = useSettings();
  return (
    <ScreenFrame>
      <ScrollContent contentContainerStyle={styles.content}>
        <BrandHeader />
        <DisclaimerList />
      </ScrollContent>
      <ActionBar>
        <Button label="I understand" onPress={() => updateSettings({ disclaimerAccepted: true })} />
      </ActionBar>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center' },
});
