import { useMutation } from '@tanstack/react-query';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Typography } from '@/components/ui/Typography';
import { useServices } from '@/context/ServicesContext';
import { spacing } from '@/theme';

type Props = { message: string; source?: { name: string; url: string } };

export function VerifyFooter({ message, source }: Props) {
  const { device } = useServices();
  const { mutate: openUrl } = useMutation({ mutationFn: (url: string) => device.openUrl(url) });
  return (
    <Card style={styles.card}>
      <Typography variant="bodyStrong" role="heading">
        Verify against official source
      </Typography>
      <Typography variant="caption" color="textSecondary">
        {message} Nothing here is legal advice.
      </Typography>
      {source && (
        <Button
          variant="secondary"
          icon="open-outline"
          label={source.name}
          onPress={() => openUrl(source.url)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
});
