import type { Citation } from '@naranhi/core/lib/contract/policy';
import type { Answer } from '@naranhi/core/lib/contract/qa';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HighlightedText } from '../../components/HighlightedText';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { mergeCitations, partLabel } from '../../lib/citation';
import { joinFacts } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { makeStyles, radius, space } from '../../lib/theme';
import { ReplyLabel } from './ReplyLabel';

interface AnswerViewProps {
  answer: Answer;
  outdated: boolean;
  onOpenPage: (page: number) => void;
}

export function AnswerView({ answer, outdated, onOpenPage }: AnswerViewProps): ReactElement {
  const { t } = useTranslation();
  const refusal = answer.declined ? 'declined' : 'notFound';
  return (
    <>
      {answer.found ? (
        <>
          {answer.generated ? (
            <ReplyLabel icon="sparkles" text={t('questions.answer.generated')} />
          ) : (
            <ReplyLabel icon="file-text" text={t('questions.answer.quoted')} />
          )}
          {answer.answer.split('\n\n').map((paragraph, index) => (
            <HighlightedText key={index} selectable text={paragraph} phrases={answer.highlights} />
          ))}
        </>
      ) : (
        <>
          <Text weight="semibold">{t(`questions.answer.${refusal}`)}</Text>
          <Text>{t(`questions.answer.${refusal}Hint`)}</Text>
        </>
      )}
      {mergeCitations(answer.citations).map((citation, index) => (
        <CitationCard
          key={index}
          citation={citation}
          withQuote={answer.generated}
          onPress={() => onOpenPage(citation.page)}
        />
      ))}
      {outdated && (
        <Text variant="caption" color="caution">
          {t('questions.answer.outdated')}
        </Text>
      )}
      <Text variant="caption" color="muted">
        {t('questions.answer.notice')}
      </Text>
    </>
  );
}

interface CitationCardProps {
  citation: Citation;
  /** Sets the policy's own words beside generated text, so that it can be checked. */
  withQuote: boolean;
  onPress: () => void;
}

function CitationCard({ citation, withQuote, onPress }: CitationCardProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { heading, part, page, quote } = citation;
  return (
    <Touchable testID="citation" onPress={onPress} style={styles.citation}>
      <View style={styles.fill}>
        <Text variant="caption" weight="semibold">
          {heading}
        </Text>
        <Text variant="caption" color="muted">
          {joinFacts([partLabel(part, language), t('policy.page', { page })])}
        </Text>
        {withQuote && (
          <Text variant="caption" numberOfLines={4} style={styles.quote}>
            {quote}
          </Text>
        )}
      </View>
      <Icon name="chevron-right" size={18} />
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  citation: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  fill: { flex: 1 },
  quote: { marginTop: space.xs },
}));
