import { useEffect, useId } from 'react';
import { Platform } from 'react-native';
import { createStore, useStore } from 'zustand';

/** Longer than the dismissal animation, during which iOS still refuses to present. */
const RELEASE_DELAY_MS = Platform.OS === 'ios' ? 500 : 0;

const queueStore = createStore<{ modalId: string }[]>(() => []);

/**
 * Returns true when the calling modal may be presented. iOS silently drops a second modal, and
 * React Native never retries it, so requests are served one at a time, in order.
 */
export function useModalQueue(isRequested: boolean): boolean {
  const modalId = useId();

  useEffect(() => {
    if (!isRequested) return;
    const request = { modalId };
    queueStore.setState((queue) => [...queue, request], true);
    function releaseRequest(): void {
      queueStore.setState((queue) => queue.filter((entry) => entry !== request), true);
    }
    return () => void setTimeout(releaseRequest, RELEASE_DELAY_MS);
  }, [isRequested, modalId]);

  return useStore(queueStore, (queue) => isRequested && queue[0]?.modalId === modalId);
}
