import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { space } from '../../lib/theme';

interface FoldButtonProps {
  /** What it says while folded. */
  label: string;
  open: boolean;
  onChange: (open: boolean) => void;
}

export function FoldButton({ label, open, onChange }: FoldButtonProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable aria-expanded={open} onPress={() => onChange(!open)} style={styles.button}>
      <Text weight="semibold" color="accent">
        {open ? t('product.showLess') : label}
      </Text>
      <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color="accent" />
    </Touchable>
  );
}

/** Shows the first few rows of a long list. A button never stands in for just one row. */
export function Fold({
  after,
  children,
}: {
  after: number;
  children: ReactElement[];
}): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const count = children.length;
  if (count <= after + 1) return <>{children}</>;
  return (
    <>
      {open ? children : children.slice(0, after)}
      <FoldButton label={t('product.showAll', { count })} open={open} onChange={setOpen} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.xs },
});
