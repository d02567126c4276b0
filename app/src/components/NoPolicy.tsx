import type { PolicyProblem, Product } from '@naranhi/core/lib/catalog';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Device } from '../lib/ports/device';
import { EmptyState } from './EmptyState';
import { useOpenPage } from './useOpenPage';

interface NoPolicyProps {
  product: Product;
  problem: PolicyProblem;
  device: Device;
}

/** Why a policy cannot be read here, and where else to look. */
export function NoPolicy({ product, problem, device }: NoPolicyProps): ReactElement {
  const { t } = useTranslation();
  const openPage = useOpenPage(device);
  const { policyDocUrl, disclosureUrl } = product;
  return (
    <EmptyState
      icon="file-text"
      title={t('policy.unavailable')}
      message={t(`policy.problem.${problem}`)}
      action={{
        label: t(policyDocUrl ? 'policy.openSite' : 'product.actions.official'),
        icon: 'external-link',
        onPress: () => openPage(policyDocUrl ?? disclosureUrl),
      }}
    />
  );
}
