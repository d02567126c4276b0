import type { ReactElement } from 'react';
import {
  Text as NativeText,
  Platform,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';
import {
  TYPE,
  useColors,
  useFont,
  type ColorName,
  type TextVariant,
  type Weight,
} from '../lib/theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: Weight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

// Korean wraps between words, not syllables. iOS has a prop for that, and CSS a property.
const WORD_WRAP = Platform.select({
  web: { wordBreak: 'keep-all', overflowWrap: 'anywhere' } as TextStyle,
});

export function Text({
  variant = 'body',
  weight,
  color = 'ink',
  align,
  style,
  ...rest
}: TextProps): ReactElement {
  const font = useFont(variant, weight);
  const colors = useColors();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={TYPE[variant].maxScale}
      style={[font, WORD_WRAP, { color: colors[color], textAlign: align }, style]}
      {...rest}
    />
  );
}
