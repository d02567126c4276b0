import type { Meta } from '@naranhi/core/lib/contract/meta';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { formatDate, formatDateTime, insurerLabel } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { makeStyles, radius, space } from '../../lib/theme';

export function CatalogSummary({ meta }: { meta: Meta }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const styles = useStyles();
  const { updatedAt, sources, insurers } = meta;

  return (
    // Nothing here can be pressed, so a keyboard needs this stop to scroll the page.
    <View tabIndex={0} style={styles.summary}>
      <View style={styles.card}>
        <Text variant="caption" color="muted">
          {t('settings.sources.lastUpdate')}
        </Text>
        <Text variant="title">
          {updatedAt ? formatDateTime(updatedAt, language) : t('settings.sources.never')}
        </Text>
        <Text color="muted">
          {t('settings.sources.totals', { total: meta.productCount, onSale: meta.onSaleCount })}
        </Text>
      </View>
      {sources.some(({ source }) => source === 'sample') && (
        <Notice tone="caution" message={t('settings.sources.samples')} />
      )}
      <View style={styles.section}>
        <Text role="heading" aria-level={2} variant="heading">
          {t('settings.sources.list')}
        </Text>
        {sources.map(({ source, asOf, productCount }) => (
          <ListRow
            key={source}
            title={t(`terms.source.${source}`)}
            description={
              asOf
                ? t('settings.sources.asOf', { date: formatDate(asOf, language) })
                : t('settings.sources.undated')
            }
            value={t('settings.sources.products', { count: productCount })}
          />
        ))}
      </View>
      <View style={styles.section}>
        <Text role="heading" aria-level={2} variant="heading">
          {t('settings.sources.insurers', { count: insurers.length })}
        </Text>
        <Text variant="caption" color="muted">
          {t('settings.sources.insurersNote')}
        </Text>
        {insurers.map(({ id, name, productCount }) => (
          <ListRow
            key={id}
            title={insurerLabel(name, language)}
            value={t('settings.sources.products', { count: productCount })}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  summary: { gap: space.md },
  card: { gap: 2, padding: space.lg, borderRadius: radius.lg, backgroundColor: colors.fill },
  section: { marginTop: space.lg },
}));
