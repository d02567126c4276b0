import type { DateTimeFieldProps } from '@naranhi/app/src/lib/ports/dateTimeField';
import { useState, type ReactElement } from 'react';

const MINUTE_MS = 60_000;

/** Local time as the input wants it: 2027-01-31T09:00. */
function toInputValue(date: Date): string {
  return new Date(date.getTime() - date.getTimezoneOffset() * MINUTE_MS).toISOString().slice(0, 16);
}

/** The browser's own input, which covers the app's wording of the value only while it has focus. */
export function DateTimeInput(props: DateTimeFieldProps): ReactElement {
  // A half-typed value is empty, and must not be overwritten with the last whole one.
  const [typed, setTyped] = useState<string>();
  return (
    <div className="date-time">
      <div aria-hidden>{props.children}</div>
      <input
        type="datetime-local"
        aria-label={props.label}
        value={typed ?? toInputValue(props.value)}
        min={toInputValue(props.minimum)}
        max="9999-12-30T00:00"
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onBlur={() => setTyped(undefined)}
        onChange={({ target }) => {
          setTyped(target.value);
          if (target.value) props.onChange(new Date(target.value));
        }}
      />
    </div>
  );
}
