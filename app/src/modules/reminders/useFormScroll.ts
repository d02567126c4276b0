import { useEffect, useRef, type RefObject } from 'react';
import type { FormState } from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { ScreenScrollView } from '../../components/Screen';
import type { ReminderFormValues } from '../../lib/reminderForm';

/** Scrolls to the invalid field: `fireAt` is the form's first, and `note` its last. */
export function useFormScroll({
  errors,
  submitCount,
}: FormState<ReminderFormValues>): RefObject<ScreenScrollView | null> {
  const scrollRef = useRef<ScreenScrollView>(null);
  const isTimeInvalid = Boolean(errors.fireAt);
  const isNoteInvalid = Boolean(errors.note);

  useEffect(() => {
    if (isNoteInvalid) scrollRef.current?.scrollToEnd({ animated: false });
  }, [isNoteInvalid, submitCount]);

  useEffect(() => {
    if (!isTimeInvalid) return;
    Keyboard.dismiss();
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [isTimeInvalid, submitCount]);

  return scrollRef;
}
