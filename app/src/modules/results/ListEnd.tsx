import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorState } from '../../components/ErrorState';
import { Bone, Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { space } from '../../lib/theme';
import { useOnline } from '../../services/connectivity';
import type { Results } from '../../services/search';

function RowsSkeleton({ rows }: { rows: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={styles.row}>
          <Bone width="22%" height={12} />
          <Bone width="72%" height={18} />
          <Bone width="36%" height={24} />
          <Bone width="60%" height={12} />
          <Bone width="48%" height={22} />
        </View>
      ))}
    </Skeleton>
  );
}

/** What follows the rows loaded so far: more on their way, a failure, or the end. */
export function ListEnd({ results }: { results: Results }): ReactElement | null {
  const { t } = useTranslation();
  const online = useOnline();
  const { count, hasMore, failure, retry } = results;

  if (count !== undefined && !hasMore) {
    return (
      <Text variant="caption" color="muted" align="center" style={styles.end}>
        {t('results.end')}
      </Text>
    );
  }
  if (!online) return null;
  if (failure) {
    return (
      <ErrorState
        message={failure === 'timeout' ? t('results.timeout') : undefined}
        onRetry={retry}
      />
    );
  }
  return <RowsSkeleton rows={count === undefined ? 4 : 1} />;
}

const styles = StyleSheet.create({
  row: { gap: 10, paddingHorizontal: space.gutter, paddingTop: space.gutter },
  end: { paddingHorizontal: space.gutter, paddingVertical: space.xl },
});
