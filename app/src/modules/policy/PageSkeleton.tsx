import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Bone, Skeleton } from '../../components/Skeleton';
import { space } from '../../lib/theme';

const LINES = ['45%', '100%', '100%', '70%', '35%', '100%', '90%', '100%', '55%'] as const;

export function PageSkeleton(): ReactElement {
  return (
    <Skeleton style={styles.page}>
      {LINES.map((width, index) => (
        <Bone key={index} width={width} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ page: { gap: space.lg, paddingVertical: space.xl } });
