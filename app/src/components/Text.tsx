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
import { insertWordJoiners } from '../utils/wordJoiner';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  weight?: Weight;
  color?: ColorName;
  align?: TextStyle['textAlign'];
}

/** Each platform's way to wrap Korean between words instead of syllables. */
function getLineBreakProps({ children, selectable }: NativeTextProps): NativeTextProps {
  if (Platform.OS === 'ios') return { lineBreakStrategyIOS: 'hangul-word' };
  if (Platform.OS === 'web') {
    return { style: { wordBreak: 'keep-all', overflowWrap: 'anywhere' } as TextStyle };
  }
  // Android has no such prop. The joiners must reach neither the clipboard nor TalkBack.
  if (selectable || typeof children !== 'string') return {};
  const joined = insertWordJoiners(children);
  return joined === children ? {} : { children: joined, accessibilityLabel: children };
}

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
  const { style: lineBreakStyle, ...lineBreakProps } = getLineBreakProps(rest);
  return (
    <NativeText
      maxFontSizeMultiplier={TYPE[variant].maxScale}
      style={[font, lineBreakStyle, { color: colors[color], textAlign: align }, style]}
      {...rest}
      {...lineBreakProps}
    />
  );
}
