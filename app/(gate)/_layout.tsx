import { Redirect, Slot } from 'expo-router';

import { useSettings } from '@/context/SettingsContext';

export default function GateLayout() {
  const { settings } = useSettings();
  return settings.disclaimerAccepted ? <Redirect href="/" /> : <Slot />;
}
