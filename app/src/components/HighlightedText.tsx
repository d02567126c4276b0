import type { ComponentProps, ReactElement } from 'react';
import { useColors } from '../lib/theme';
import { splitHighlights } from '../utils/highlights';
import { Text } from './Text';

interface HighlightedTextProps extends Omit<ComponentProps<typeof Text>, 'children'> {
  text: string;
  phrases: readonly string[];
}

export function HighlightedText({ text, phrases, ...look }: HighlightedTextProps): ReactElement {
  const marker = { backgroundColor: useColors().highlight };
  return (
    <Text {...look}>
      {splitHighlights(text, phrases).map((run, index) =>
        run.highlighted ? (
          <Text
            key={index}
            testID="highlight"
            variant={look.variant}
            selectable={look.selectable}
            weight="semibold"
            style={marker}
          >
            {run.text}
          </Text>
        ) : (
          run.text
        ),
      )}
    </Text>
  );
}
