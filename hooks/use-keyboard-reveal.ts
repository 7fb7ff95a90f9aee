import { type RefObject, useEffect, useRef } from 'react';
import {
  Keyboard,
  type LayoutChangeEvent,
  type ScrollView,
  TextInput,
  type View,
} from 'react-native';

interface KeyboardReveal {
  scrollRef: RefObject<ScrollView | null>;
  contentRef: RefObject<View | null>;
  onScrollLayout: (event: LayoutChangeEvent) => void;
}

/** Centres the field in use in the room that the keyboard leaves. Browsers do this themselves. */
export function useKeyboardReveal(): KeyboardReveal {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const visibleHeight = useRef(0);

  function reveal(): void {
    if (!Keyboard.isVisible() || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) =>
        scrollRef.current?.scrollTo({ y: Math.max(0, top - (visibleHeight.current - height) / 2) }),
    );
  }

  // The area shrinks before the keyboard has shown on iOS, and after it on Android.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', reveal);
    return () => subscription.remove();
  });

  function onScrollLayout(event: LayoutChangeEvent): void {
    visibleHeight.current = event.nativeEvent.layout.height;
    reveal();
  }

  return { scrollRef, contentRef, onScrollLayout };
}
