import type { RoomSnapshot } from '@contracts/rooms';
import { useMutation } from '@tanstack/react-query';
import { View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import { formatInvitation } from '@/lib/multiplayer/roomCode';
import { createThemedStyles, radius, spacing } from '@/theme';

import { FeaturePanel } from './FeaturePanel';

type Props = { room: RoomSnapshot };

export function RoomCodePanel({ room }: Props) {
  const styles = useStyles();
  const { device, sharing } = useServices();
  const showToast = useToast();
  const { mutate: copyCode } = useMutation({
    mutationFn: () => device.copyText(room.code),
    onSuccess: () => showToast({ message: 'Code copied' }),
  });
  const { mutate: shareCode } = useMutation({
    mutationFn: () => sharing.shareText(formatInvitation(room)),
  });
  const characters = [...room.code];

  return (
    <FeaturePanel>
      <Typography variant="overline" color="digestAccent" style={styles.label}>
        Room code
      </Typography>
      <View
        accessible
        role="img"
        aria-label={`Code ${characters.join(' ')}`}
        style={styles.characters}
      >
        {characters.map((character, index) => (
          <View key={index} style={styles.tile}>
            <Typography
              variant="title"
              scale={1.6}
              color="digestBackground"
              maxFontSizeMultiplier={1.1}
            >
              {character}
            </Typography>
          </View>
        ))}
      </View>
      <View style={styles.actions}>
        <PanelButton icon="copy-outline" label="Copy" onPress={() => copyCode()} />
        <PanelButton icon="share-social-outline" label="Share" onPress={() => shareCode()} />
      </View>
    </FeaturePanel>
  );
}

type PanelButtonProps = { icon: IconName; label: string; onPress: () => void };

function PanelButton({ icon, label, onPress }: PanelButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={`${label} code`} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={18} color="onDigest" />
      <Typography variant="bodyStrong" color="onDigest" maxFontSizeMultiplier={1.4}>
        {label}
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { textAlign: 'center' },
  characters: { flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.onDigest,
  },
  actions: { flexDirection: 'row', gap: spacing.sm, marginBottom: -spacing.sm },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));
