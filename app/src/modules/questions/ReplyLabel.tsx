import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space } from '../../lib/theme';

export function ReplyLabel({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.label}>
      <Icon name={icon} size={15} color="muted" />
      <Text variant="caption" color="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  label: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  text: { flex: 1 },
});
