import { useEffect, useRef, type RefObject } from 'react';
import type { FormState } from 'react-hook-form';
import { Keyboard, type ScrollView } from 'react-native';
import type { ReminderFormValues } from '../../lib/reminderForm';

/** Keeps the note, which is last, above the keyboard, and brings a refused field into view. */
export function useFormScroll({
  errors,
  submitCount,
}: FormState<ReminderFormValues>): RefObject<ScrollView | null> {
  const scroll = useRef<ScrollView>(null);
  const timeRefused = Boolean(errors.fireAt);
  const noteRefused = Boolean(errors.note);

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidShow', () => scroll.current?.scrollToEnd());
    return () => listener.remove();
  }, []);

  useEffect(() => {
    if (noteRefused) scroll.current?.scrollToEnd({ animated: false });
  }, [noteRefused, submitCount]);

  useEffect(() => {
    if (!timeRefused) return;
    Keyboard.dismiss();
    scroll.current?.scrollTo({ y: 0, animated: false });
  }, [timeRefused, submitCount]);

  return scroll;
}
