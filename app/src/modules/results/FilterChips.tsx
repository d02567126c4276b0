import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '../../components/Chip';
import { filterChips } from '../../lib/criteriaChips';
import { formatPerson } from '../../lib/format';
import { useLanguage } from '../../lib/i18n';
import { useOnline } from '../../services/connectivity';
import { useServices } from '../../services/context';
import { useCriteria } from '../../services/criteria';
import { useMeta } from '../../services/meta';

export function FilterChips({ onEdit }: { onEdit: () => void }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const criteria = useCriteria();
  const { change } = useServices().criteria;
  const offline = !useOnline();
  const chips = filterChips(criteria, language, useMeta().data?.insurers);
  const person = formatPerson(criteria, language);

  return (
    <ChipRow>
      <Chip
        selected
        label={person}
        aria-label={t('results.editPerson', { person })}
        onPress={onEdit}
      />
      {chips.map(({ field, label, without }) => (
        <Chip
          key={`${field} ${label}`}
          selected
          icon="x"
          label={label}
          aria-label={t('results.remove', { filter: label })}
          disabled={offline}
          onPress={() => change(without)}
        />
      ))}
      <Chip
        role="switch"
        label={t('search.discontinued')}
        selected={criteria.includeDiscontinued}
        icon={criteria.includeDiscontinued ? 'check' : undefined}
        disabled={offline}
        onPress={() => change({ includeDiscontinued: !criteria.includeDiscontinued })}
      />
    </ChipRow>
  );
}
