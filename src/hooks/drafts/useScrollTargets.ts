import { useRef } from 'react';
import { Keyboard, type ScrollView, type View } from 'react-native';

const SCROLL_MARGIN = 12;

export type RegisterTarget = (name: string, view: View | null) => void;

/** Scrolls to a named view inside `contentRef`, which must start at the top of the scroll view. */
export function useScrollTargets() {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const viewsByNameRef = useRef(new Map<string, View>());

  const registerTarget: RegisterTarget = (name, view) => {
    if (view) viewsByNameRef.current.set(name, view);
    else viewsByNameRef.current.delete(name);
  };

  function scrollToTarget(name: string) {
    if (!contentRef.current) return;
    Keyboard.dismiss();
    viewsByNameRef.current.get(name)?.measureLayout(contentRef.current, (_left, top) => {
      scrollViewRef.current?.scrollTo({ y: Math.max(0, top - SCROLL_MARGIN), animated: false });
    });
  }

  return { scrollViewRef, contentRef, registerTarget, scrollToTarget };
}
