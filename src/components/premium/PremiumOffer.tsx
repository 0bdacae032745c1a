import { router } from 'expo-router';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Notice } from '@/components/ui/Notice';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Typography } from '@/components/ui/Typography';
import { usePriceQuery } from '@/hooks/premium/usePremium';
import { usePremiumActions } from '@/hooks/premium/usePremiumActions';
import type { PremiumStatus } from '@/lib/premium/premium';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import { PremiumBenefits } from './PremiumBenefits';

type Props = { status: PremiumStatus };

export function PremiumOffer({ status }: Props) {
  const styles = useStyles();
  const priceQuery = usePriceQuery();
  const { startPurchase, restorePurchase, runningAction } = usePremiumActions();

  return (
    <>
      <ScrollContent>
        {status === 'pending' && (
          <Notice
            icon="time-outline"
            message="Your purchase is waiting to be confirmed. Premium turns on once Coram can connect."
          />
        )}
        <View style={styles.banner}>
          <Icon
            name={status === 'premium' ? 'checkmark-circle-outline' : 'sparkles-outline'}
            size={32}
            color="digestAccent"
          />
          <Typography
            variant="screenTitle"
            color="onDigest"
            role="heading"
            maxFontSizeMultiplier={1.3}
          >
            {status === 'premium' ? 'You have Premium' : 'Coram Premium'}
          </Typography>
          <Typography color="onDigestSecondary">
            Go from a question to the provision that answers it.
          </Typography>
        </View>
        <PremiumBenefits />
      </ScrollContent>
      <View style={styles.actions}>
        {status === 'premium' && (
          <Button label="Open the assistant" onPress={() => router.dismissTo('/assistant')} />
        )}
        {status === 'free' && (
          <QueryView query={priceQuery} skeleton={<ListSkeleton rowCount={1} hasMargins={false} />}>
            {(price) =>
              price === null ? (
                <Notice
                  isPinned
                  message="Premium can’t be bought in this version of Coram. Everything else works without it."
                />
              ) : (
                <Button
                  label={`Upgrade for ${price}`}
                  onPress={startPurchase}
                  isBusy={runningAction === 'purchase'}
                  isDisabled={runningAction !== null}
                />
              )
            }
          </QueryView>
        )}
        {status !== 'premium' && (
          <Button
            variant="text"
            label={status === 'pending' ? 'Check again' : 'Restore purchase'}
            onPress={restorePurchase}
            isBusy={runningAction === 'restore'}
            isDisabled={runningAction !== null}
          />
        )}
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  banner: {
    gap: spacing.sm,
    padding: spacing.xxl,
    borderRadius: radius.xl,
    backgroundColor: colors.digestBackground,
  },
  actions: { gap: spacing.xs, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.sm },
}));
