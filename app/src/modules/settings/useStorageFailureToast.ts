import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';
import { useWriteFailureToast } from '../../components/Toast';
import { useServices } from '../../services/context';

/** Reports failed background writes once per launch, since full storage fails every one of them. */
export function useStorageFailureToast(): void {
  const hasFailed = useStore(useServices().storage.hasBackgroundFailure);
  const showWriteFailure = useEffectEvent(useWriteFailureToast());
  useEffect(() => {
    if (hasFailed) showWriteFailure();
  }, [hasFailed]);
}
