import type { ReactElement } from 'react';
import { View } from 'react-native';
import { makeStyles, radius, space } from '../lib/theme';
import { CheckMark, type CheckMarkProps } from './CheckMark';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChoiceCardProps {
  title: string;
  description?: string;
  icon?: IconName;
  role?: CheckMarkProps['role'];
  selected: boolean;
  onPress: () => void;
}

export function ChoiceCard({
  title,
  description,
  icon,
  role = 'radio',
  selected,
  onPress,
}: ChoiceCardProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={() => onPress()}
      style={[styles.card, selected && styles.selected]}
    >
      {icon && <Icon name={icon} size={24} color={selected ? 'accent' : 'ink'} />}
      <View style={styles.words}>
        <Text variant="subheading">{title}</Text>
        {description ? <Text color="muted">{description}</Text> : null}
      </View>
      <CheckMark role={role} selected={selected} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.lg,
    borderWidth: 1.5,
    borderColor: colors.fill,
    backgroundColor: colors.fill,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  words: { flex: 1, gap: 2 },
}));
