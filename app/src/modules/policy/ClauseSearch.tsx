import { MAX_QUERY_LENGTH } from '@naranhi/core/lib/contract/products';
import { cleanLine, countCharacters } from '@naranhi/core/utils/text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { KEYBOARD_SCROLL_PROPS } from '../../components/keyboardProps';
import { OfflineBanner } from '../../components/OfflineBanner';
import { TextField } from '../../components/TextField';
import { space, useLargeText } from '../../lib/theme';
import { useClauses } from '../../services/clauses';
import { useOnline } from '../../services/connectivity';
import { useDebounced } from '../../utils/useDebounced';
import { ClauseList } from './ClauseList';
import { PageSkeleton } from './PageSkeleton';

const TYPING_PAUSE_MS = 300;

interface ClauseSearchProps {
  productId: string;
  version: string;
  onOpen: (page: number) => void;
}

export function ClauseSearch({ productId, version, onOpen }: ClauseSearchProps): ReactElement {
  const { t } = useTranslation();
  const online = useOnline();
  const isLargeText = useLargeText();
  const [typed, setTyped] = useState('');
  const words = cleanLine(typed);
  const tooLong = countCharacters(words) > MAX_QUERY_LENGTH;
  const query = useDebounced(tooLong ? '' : words, TYPING_PAUSE_MS);
  const { data, isError, isFetching, refetch } = useClauses(productId, version, query);

  function renderPlaceholder(): ReactElement {
    if (isError && !isFetching) return <ErrorState onRetry={refetch} />;
    if (!data) return <PageSkeleton />;
    return (
      <EmptyState
        icon="search-x"
        title={t('policy.clauses.noneTitle')}
        message={t('policy.clauses.noneMessage')}
        action={{
          label: t('policy.clauses.showAll'),
          variant: 'secondary',
          onPress: () => setTyped(''),
        }}
      />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <TextField
          hideLabel
          clearable
          icon="search"
          label={t('policy.clauses.search')}
          placeholder={t(
            isLargeText ? 'policy.clauses.shortPlaceholder' : 'policy.clauses.placeholder',
          )}
          error={tooLong ? t('common.tooLong', { max: MAX_QUERY_LENGTH }) : undefined}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          value={typed}
          onChangeText={setTyped}
        />
        {!online && <OfflineBanner pinned />}
      </View>
      {data && data.clauses.length > 0 ? (
        <ClauseList key={data.query} {...data} onOpen={onOpen} />
      ) : (
        <ScrollView {...KEYBOARD_SCROLL_PROPS} contentContainerStyle={styles.placeholder}>
          {renderPlaceholder()}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.sm, paddingHorizontal: space.gutter, paddingVertical: space.xs },
  placeholder: { flexGrow: 1, paddingHorizontal: space.gutter },
});
