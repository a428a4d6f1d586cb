import { useTranslation } from 'react-i18next';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { defineStyles } from '@/contexts/ThemeContext';
import { TRIAL_DAYS } from '@/lib/plans/plan';
import { hasTrial, type Product } from '@/services/billing/billing';
import { RADII, SPACING } from '@/theme/tokens';

interface PlanOptionProps {
  product: Product;
  isSelected: boolean;
  onSelect(): void;
}

export function PlanOption({ product, isSelected, onSelect }: PlanOptionProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Icon name={isSelected ? 'radio-button-on' : 'radio-button-off'} color="accent" />
      <Row fill spread wrap gap="xs">
        <Column style={styles.text}>
          <Text variant="strong">{t(`billing.products.${product.id}.name`)}</Text>
          <Text>{t(`billing.products.${product.id}.price`, { price: product.price })}</Text>
        </Column>
        {hasTrial(product) && (
          <Pill color="accent" label={t('paywall.trial', { days: TRIAL_DAYS })} />
        )}
      </Row>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
    borderWidth: 2,
    borderRadius: RADII.card,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  text: { flexShrink: 1 },
  selected: { borderColor: colors.accent },
}));
