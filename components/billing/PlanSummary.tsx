import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { Plan } from '@/lib/plans/plan';
import { formatDate } from '@/services/language/format';

function selectStatusKey({ status, willRenew }: Plan, isActive: boolean) {
  if (!isActive) return 'expired';
  return willRenew || status === 'grace' ? status : 'ending';
}

export function PlanSummary() {
  const { t } = useTranslation();
  const { plan, isActive, isClaimedElsewhere } = useStore(useRuntime().access.store);
  if (!plan) return <Text variant="strong">{t('billing.noPlan')}</Text>;
  return (
    <Column gap="xs">
      <Text variant="title">{t(`billing.products.${plan.product}.name`)}</Text>
      <Text color="muted">
        {t(`billing.statuses.${selectStatusKey(plan, isActive)}`, {
          date: formatDate(plan.expiresAt, 'long'),
        })}
      </Text>
      {isClaimedElsewhere && <Notice message={t('errors.purchase_claimed')} />}
    </Column>
  );
}
