import type { FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useEffect, type RefObject } from 'react';
import { LayoutAnimation } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useWriteQueueStore } from '../services/sync/write-queue';
import { ANIMATION_DURATION_MS } from '../shared/theme';

const ROW_ANIMATION = LayoutAnimation.create(ANIMATION_DURATION_MS, 'easeInEaseOut', 'opacity');

/**
 * Animates a list's rows in and out whenever the user makes a change on the list's screen.
 * React Native runs layout animations on iOS only.
 */
export function useRowAnimation<Row>(listRef: RefObject<FlashListRef<Row> | null>): void {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isFocused || isMotionReduced) return;
    // A store listener runs before the render that it causes, which is when FlashList must know.
    return useWriteQueueStore.subscribe((queue, previousQueue) => {
      if (queue.writes.length <= previousQueue.writes.length) return;
      listRef.current?.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext(ROW_ANIMATION);
    });
  }, [listRef, isFocused, isMotionReduced]);
}
