import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import { IconButton } from './IconButton';
import { Typography } from './Typography';

export type SheetState = { isOpen: boolean; onClose: () => void };

type Props = SheetState & {
  title: string;
  children: ReactNode;
  /**
   * Fills the screen and leaves scrolling and margins to `children`. Use it for a virtualised list,
   * or for a text input, which then stays above the keyboard.
   */
  isTall?: boolean;
};

const TALL_SNAP_POINTS = ['96%'];
const MAXIMUM_HEIGHT_RATIO = 0.85;

/** A bottom sheet that Android's back button closes. It is mounted only while it is on screen. */
export function Sheet(props: Props) {
  const [isMounted, setIsMounted] = useState(props.isOpen);
  if (props.isOpen && !isMounted) setIsMounted(true);

  function handleDismiss() {
    setIsMounted(false);
    if (props.isOpen) props.onClose();
  }

  return isMounted ? <PresentedSheet {...props} onDismiss={handleDismiss} /> : null;
}

function PresentedSheet({
  isOpen,
  onClose,
  onDismiss,
  title,
  children,
  isTall = false,
}: Props & { onDismiss: () => void }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const modalRef = useRef<BottomSheetModal>(null);
  const requestClose = useEffectEvent(onClose);

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) {
      modalRef.current?.dismiss();
      return;
    }
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  const header = (
    <View style={styles.header}>
      <Typography
        variant="title"
        role="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </Typography>
      <IconButton icon="close" label="Close" color="textSecondary" onPress={onClose} />
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={onDismiss}
      stackBehavior="push"
      // The default, true, makes the whole sheet one element to VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top}
      enableDynamicSizing={!isTall}
      enableContentPanningGesture={!isTall}
      snapPoints={isTall ? TALL_SNAP_POINTS : undefined}
      maxDynamicContentSize={windowHeight * MAXIMUM_HEIGHT_RATIO}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
    >
      {isTall ? (
        <View
          role="dialog"
          aria-label={title}
          aria-modal
          style={[styles.tallContent, { paddingBottom: insets.bottom }]}
        >
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View role="dialog" aria-label={title} aria-modal>
            {header}
            <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
              {children}
            </View>
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel="Dismiss"
    />
  );
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetHandle() {
  const styles = useStyles();
  return (
    <View style={styles.handle}>
      <View style={styles.handleIndicator} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  background: {
    pointerEvents: 'none',
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  handle: { alignItems: 'center', paddingTop: spacing.md, paddingBottom: spacing.xs },
  handleIndicator: {
    width: 40,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: sizes.screenMargin,
    paddingRight: spacing.xs,
    paddingBottom: spacing.xs,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: sizes.screenMargin },
  tallContent: { flex: 1 },
}));
