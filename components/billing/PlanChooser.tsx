import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { LoadingState } from '@/components/ui/LoadingState';
import { Notice } from '@/components/ui/Notice';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useIsOnline } from '@/hooks/app/use-device-status';
import { type ProductId, TRIAL_DAYS } from '@/lib/plans/plan';
import { type Billing, hasTrial } from '@/services/billing/billing';
import { PlanOption } from './PlanOption';

export function PlanChooser({ billing }: { billing: Billing }) {
  const { t } = useTranslation();
  const { access } = useRuntime();
  const isOnline = useIsOnline();
  const [selectedId, setSelectedId] = useState<ProductId>('yearly');
  const query = useQuery({
    queryKey: ['products'],
    queryFn: () => billing.getProducts(),
    gcTime: 0,
  });
  const purchase = useMutation({ mutationFn: access.purchaseProduct });
  const products = query.data ?? [];
  const product = products.find(({ id }) => id === selectedId) ?? products[0];

  if (isOnline && query.isPending) return <LoadingState query={query} />;
  if (!isOnline || !product) {
    return (
      <StatusMessage
        icon="cloud-offline-outline"
        title={t('paywall.offlineTitle')}
        message={t('paywall.offlineMessage')}
      >
        <Button
          variant="outlined"
          label={t('common.tryAgain')}
          isBusy={query.isFetching}
          onPress={query.refetch}
        />
      </StatusMessage>
    );
  }

  const price = t(`billing.products.${product.id}.price`, { price: product.price });
  const outcome = purchase.data;
  return (
    <Column gap="md">
      <Column role="radiogroup" aria-label={t('help.plan')} gap="sm">
        {products.map((option) => (
          <PlanOption
            key={option.id}
            product={option}
            isSelected={option === product}
            onSelect={() => setSelectedId(option.id)}
          />
        ))}
      </Column>
      <Text variant="caption" color="muted">
        {t(hasTrial(product) ? 'paywall.trialTerms' : 'paywall.terms', { price, days: TRIAL_DAYS })}
      </Text>
      {(outcome === 'failed' || outcome === 'pending') && (
        <Notice message={t(`paywall.outcomes.${outcome}`)} />
      )}
      <Button
        label={t('paywall.subscribe')}
        isBusy={purchase.isPending}
        onPress={() => purchase.mutate(product.id)}
      />
    </Column>
  );
}
