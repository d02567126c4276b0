import type { Product } from '@naranhi/core/lib/catalog';
import { DAILY_QUESTIONS } from '@naranhi/core/lib/contract/qa';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen, type ScreenScrollView } from '../../components/Screen';
import { Tag } from '../../components/Tag';
import { useWriteFailureToast } from '../../components/Toast';
import { useRootNavigation } from '../../lib/routes';
import { space, useLargeText } from '../../lib/theme';
import { useOnline } from '../../services/connectivity';
import { useServices } from '../../services/context';
import { usePreferences } from '../../services/preferences';
import { useConversation, useDraft } from '../../services/questions';
import { useQuota } from '../../services/quota';
import { ClauseSearchLink } from './ClauseSearchLink';
import { Composer } from './Composer';
import { ConsentSheet } from './ConsentSheet';
import { ExchangeView } from './ExchangeView';
import { Introduction } from './Introduction';

interface ConversationProps {
  product: Product;
  policyVersion: string;
}

export function Conversation({ product, policyVersion }: ConversationProps): ReactElement {
  const { id: productId } = product;
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const showWriteFailure = useWriteFailureToast();
  const { questions, preferences } = useServices();
  const { qaConsent } = usePreferences();
  const largeText = useLargeText();
  const online = useOnline();
  const quota = useQuota();
  const exchanges = useConversation(productId);
  const [draft, setDraft] = useDraft(productId);
  const [awaitingConsent, setAwaitingConsent] = useState<string | null>(null);
  const scroller = useRef<ScreenScrollView>(null);

  const remaining = quota.data?.remaining;
  const closed = !online || remaining === 0;
  const busy = exchanges.some((exchange) => exchange.pending);

  function ask(question: string): void {
    setDraft('');
    questions.ask({ productId, question, policyVersion }).catch(showWriteFailure);
  }

  function submit(question: string): void {
    Keyboard.dismiss();
    if (qaConsent) ask(question);
    else setAwaitingConsent(question);
  }

  function consentAndAsk(question: string): void {
    setAwaitingConsent(null);
    preferences.change({ qaConsent: true }).then(() => ask(question), showWriteFailure);
  }

  // A long answer is read from its start, so the view follows the question, not the end.
  function scrollToExchange({ nativeEvent }: LayoutChangeEvent, isLatest: boolean): void {
    if (!isLatest) return;
    const y = nativeEvent.layout.y - space.sm;
    // Android runs a scroll command before mounting the same frame's layout, and would clamp it.
    requestAnimationFrame(() => scroller.current?.scrollTo({ y, animated: false }));
  }

  function renderStatus(): ReactElement | null {
    if (!online) return <OfflineBanner pinned message={t('questions.offline')} />;
    if (remaining === 0)
      return (
        <Notice
          role="alert"
          icon="clock"
          title={largeText ? undefined : t('questions.spent')}
          message={t('questions.resets')}
        />
      );
    if (remaining !== undefined || !quota.isError) return null;
    return (
      <Notice
        message={t('questions.quotaFailed')}
        action={{ label: t('common.retry'), onPress: quota.refetch }}
      />
    );
  }

  const counter = remaining !== undefined && (
    <View role="status" style={!largeText && styles.counter}>
      <Tag
        tone={remaining > 0 ? 'accent' : 'caution'}
        label={t('questions.remaining', { remaining, total: DAILY_QUESTIONS })}
      />
    </View>
  );

  return (
    <Screen
      scrollRef={scroller}
      contentStyle={styles.content}
      header={<Header title={product.name} actions={!largeText && counter} />}
      footer={
        <>
          {renderStatus()}
          <Composer
            value={draft}
            onChange={setDraft}
            onSubmit={submit}
            disabled={closed}
            busy={busy}
            quota={counter}
          />
        </>
      }
    >
      {exchanges.length === 0 && (
        <Introduction product={product} disabled={closed} onPick={setDraft} />
      )}
      {exchanges.map((exchange) => (
        <View
          key={exchange.id}
          onLayout={(event) => scrollToExchange(event, exchange === exchanges.at(-1))}
        >
          <ExchangeView
            exchange={exchange}
            outdated={exchange.policyVersion !== policyVersion}
            // An interrupted question may be paid for already, so it can be retried with none left.
            canRetry={online && !busy && !(remaining === 0 && exchange.failure === 'quotaSpent')}
            onRetry={() => questions.retry({ ...exchange, policyVersion }).catch(showWriteFailure)}
            onOpenPage={(page) => navigation.navigate('Policy', { productId, page })}
          />
        </View>
      ))}
      <ClauseSearchLink
        onPress={() => navigation.navigate('Policy', { productId, showClauses: true })}
      />
      {awaitingConsent !== null && (
        <ConsentSheet
          onAgree={() => consentAndAsk(awaitingConsent)}
          onClose={() => setAwaitingConsent(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.sm },
  counter: { marginLeft: space.sm, marginRight: space.md },
});
