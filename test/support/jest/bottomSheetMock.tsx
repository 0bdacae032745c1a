import { type ReactNode, type Ref, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

type Props = {
  ref: Ref<unknown>;
  children: ReactNode;
  footerComponent?: (props: object) => ReactNode;
  onChange?: (index: number) => void;
  onDismiss?: () => void;
};

/** Renders its content only while presented. The package's own mock renders it permanently. */
function BottomSheetModal({ ref, children, footerComponent: Footer, onChange, onDismiss }: Props) {
  const [isPresented, setIsPresented] = useState(false);
  const isPresentedRef = useRef(false);

  function updatePresentation(shouldPresent: boolean) {
    if (isPresentedRef.current === shouldPresent) return;
    isPresentedRef.current = shouldPresent;
    setIsPresented(shouldPresent);
    onChange?.(shouldPresent ? 0 : -1);
    if (!shouldPresent) onDismiss?.();
  }

  useImperativeHandle(ref, () => ({
    present: () => updatePresentation(true),
    dismiss: () => updatePresentation(false),
    close: () => updatePresentation(false),
  }));

  if (!isPresented) return null;
  return (
    <View>
      {children}
      {Footer && <Footer />}
    </View>
  );
}

export const bottomSheetMock = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  __esModule: true,
  BottomSheetModal,
  BottomSheetFooter: View,
  useBottomSheetScrollableCreator: () => ScrollView,
};
