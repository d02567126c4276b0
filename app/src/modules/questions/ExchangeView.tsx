import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Bone, Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import type { Exchange } from '../../lib/conversation';
import type { FailureKind } from '../../lib/ports/api';
import { makeStyles, radius, space } from '../../lib/theme';
import { AnswerView } from './AnswerView';
import { ReplyLabel } from './ReplyLabel';

/** "Not counted" is said only when the server itself refused. Otherwise it may have answered. */
const EXPLANATIONS = {
  server: 'free',
  rateLimited: 'rateLimited',
  quotaSpent: 'quotaSpent',
  noPolicy: 'noPolicy',
  notFound: 'noPolicy',
  unreachable: 'interrupted',
  timeout: 'interrupted',
  badReply: 'interrupted',
} as const satisfies Record<FailureKind, string>;

interface ExchangeViewProps {
  exchange: Exchange;
  /** The policy has been replaced since it was answered. */
  outdated: boolean;
  canRetry: boolean;
  onRetry: () => void;
  onOpenPage: (page: number) => void;
}

function Reply({
  exchange,
  outdated,
  canRetry,
  onRetry,
  onOpenPage,
}: ExchangeViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { answer, pending, failure = 'unreachable' } = exchange;

  if (answer) return <AnswerView answer={answer} outdated={outdated} onOpenPage={onOpenPage} />;
  if (pending) {
    return (
      <>
        <ReplyLabel icon="search" text={t('questions.answer.pending')} />
        <Skeleton>
          <Bone height={14} />
          <Bone height={14} width="65%" />
        </Skeleton>
      </>
    );
  }
  return (
    <>
      <View role="alert" style={styles.failure}>
        <Text weight="semibold" color="danger">
          {t('questions.failure.title')}
        </Text>
        <Text variant="caption" color="muted">
          {t(`questions.failure.${EXPLANATIONS[failure]}`)}
        </Text>
      </View>
      <Button
        variant="plain"
        size="small"
        icon="rotate-ccw"
        label={t('common.retry')}
        disabled={!canRetry}
        onPress={onRetry}
        style={styles.retry}
      />
    </>
  );
}

/** Announces a reply that arrives while the screen is open, and none from the history. */
function useReplyAnnouncement({ answer, pending = false }: Exchange): void {
  const { t } = useTranslation();
  const [wasPending, setWasPending] = useState(pending);
  if (pending && !wasPending) setWasPending(true);

  function describeReply(): string {
    if (pending) return t('questions.answer.pending');
    if (!answer) return t('questions.failure.title');
    if (answer.found) return answer.answer;
    return t(answer.declined ? 'questions.answer.declined' : 'questions.answer.notFound');
  }
  useAnnouncement(wasPending && describeReply());
}

export function ExchangeView(props: ExchangeViewProps): ReactElement {
  useReplyAnnouncement(props.exchange);
  const styles = useStyles();
  return (
    <View testID="exchange" style={styles.exchange}>
      <View style={styles.question}>
        <Text color="onAccent" selectable>
          {props.exchange.question}
        </Text>
      </View>
      <View role="log" style={styles.reply}>
        <Reply {...props} />
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  exchange: { gap: space.md, paddingTop: space.lg },
  question: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.lg,
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.accent,
  },
  reply: {
    gap: space.sm,
    padding: space.lg,
    borderRadius: radius.lg,
    borderTopLeftRadius: space.xs,
    backgroundColor: colors.fill,
  },
  failure: { gap: 2 },
  retry: { backgroundColor: colors.background },
}));
