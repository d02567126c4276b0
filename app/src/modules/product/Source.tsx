import type { Product } from '@naranhi/core/lib/catalog';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useLanguage } from '../../lib/i18n';
import { productFacts } from '../../lib/productFacts';
import { makeStyles, radius, space } from '../../lib/theme';
import { FactRow } from './FactRow';
import { FoldButton } from './Fold';
import { Section } from './Section';

const LONG_NOTE = 240;
const FOLDED_LINES = 5;

function SourceNote({ note }: { note: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [open, setOpen] = useState(false);
  const long = note.length > LONG_NOTE;
  return (
    <View style={[styles.note, long && styles.folding]}>
      <Text variant="caption" weight="semibold">
        {t('product.source.note')}
      </Text>
      <Text
        variant="caption"
        color="muted"
        numberOfLines={long && !open ? FOLDED_LINES : undefined}
      >
        {note}
      </Text>
      {long && <FoldButton label={t('product.showMore')} open={open} onChange={setOpen} />}
    </View>
  );
}

function Address({ label, url }: { label: string; url: string }): ReactElement {
  return (
    <View style={useStyles().address}>
      <Text color="muted">{label}</Text>
      <Text variant="caption" selectable>
        {url}
      </Text>
    </View>
  );
}

export function Source({ product }: { product: Product }): ReactElement {
  const { t } = useTranslation();
  const { source, disclosedAt, updatedAt } = productFacts(product, useLanguage());
  const { disclosureUrl, policyDocUrl, sourceNote } = product;
  return (
    <Section
      title={t('product.source.title')}
      note={product.source === 'sample' ? t('product.sampleNotice') : undefined}
    >
      <FactRow {...source} />
      <FactRow {...disclosedAt} />
      <FactRow {...updatedAt} />
      <Address label={t('product.source.disclosureUrl')} url={disclosureUrl} />
      {policyDocUrl ? <Address label={t('product.source.policyUrl')} url={policyDocUrl} /> : null}
      {sourceNote ? <SourceNote note={sourceNote} /> : null}
    </Section>
  );
}

const useStyles = makeStyles((colors) => ({
  address: { gap: 2, paddingTop: space.md },
  note: {
    gap: space.xs,
    marginTop: space.lg,
    padding: space.lg,
    borderRadius: radius.lg,
    backgroundColor: colors.fill,
  },
  folding: { paddingBottom: space.xs },
}));
