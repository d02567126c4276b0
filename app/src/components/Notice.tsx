import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, space, useColors } from '../lib/theme';
import type { Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  title?: string;
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  /** `alert` is read out when the notice appears. */
  role?: 'alert';
  style?: StyleProp<ViewStyle>;
}

export function Notice({
  title,
  message,
  tone = 'neutral',
  icon = 'info',
  action,
  role,
  style,
}: NoticeProps): ReactElement {
  const colors = useColors();
  const { ground, text } = TONES[tone];
  useAnnouncement(role === 'alert' && [title, message].filter(Boolean).join('\n'));
  return (
    <View role={role} style={[styles.notice, { backgroundColor: colors[ground] }, style]}>
      <Icon name={icon} size={18} color={text} />
      <View style={styles.words}>
        {title ? (
          <Text variant="caption" weight="semibold" color={text}>
            {title}
          </Text>
        ) : null}
        <Text variant="caption" color={text}>
          {message}
        </Text>
        {action && (
          <Touchable onPress={() => action.onPress()} style={styles.action}>
            <Text
              variant="caption"
              weight="semibold"
              color={tone === 'neutral' ? 'accent' : text}
              style={styles.link}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: space.sm, padding: space.md, borderRadius: radius.md },
  words: { flex: 1 },
  action: { justifyContent: 'center', marginTop: -space.sm, marginBottom: -space.md },
  link: { textDecorationLine: 'underline', paddingVertical: space.md },
});
