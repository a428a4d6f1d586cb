import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { BrandHeader } from '@/components/app/BrandHeader';
import { PlanChooser } from '@/components/billing/PlanChooser';
import { RestoreButton } from '@/components/billing/RestoreButton';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { ScreenFrame, ScrollBody } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import { useRuntime } from '@/contexts/RuntimeContext';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import { type ScreenProps, useAppNavigation } from '@/hooks/app/use-app-navigation';
import { SPACING } from '@/theme/tokens';

// On a shorter screen the features come last, so that Subscribe and Restore are in view.
const TALL_WINDOW_HEIGHT = 740;

const FEATURES = [
  { icon: 'book-outline', key: 'translations' },
  { icon: 'library-outline', key: 'study' },
  { icon: 'chatbubbles-outline', key: 'community' },
  { icon: 'headset-outline', key: 'habit' },
] as const;

function FeatureList() {
  const { t } = useTranslation();
  return (
    <Column gap="md">
      {FEATURES.map(({ icon, key }) => (
        <Row key={key} gap="md">
          <Icon name={icon} color="accent" />
          <Text>{t(`paywall.features.${key}`)}</Text>
        </Row>
      ))}
    </Column>
  );
}

/** For a build without a store adapter, which admits only accounts with a plan on the server. */
function StoreUnavailable() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { accountId } = useAccountScope();
  const sync = useMutation({ mutationFn: useRuntime().runSync });
  return (
    <StatusMessage
      icon="storefront-outline"
      title={t('paywall.noStoreTitle')}
      message={t(accountId ? 'paywall.noStoreNoPlan' : 'paywall.noStoreSignIn')}
    >
      {accountId ? (
        <Button
          variant="outlined"
          label={t('common.tryAgain')}
          isBusy={sync.isPending}
          onPress={sync.mutate}
        />
      ) : (
        <Button label={t('signIn.title')} onPress={() => navigation.navigate('SignIn')} />
      )}
    </StatusMessage>
  );
}

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { billing } = useRuntime().device;
  const { height, fontScale } = useWindowDimensions();
  const isTall = height >= TALL_WINDOW_HEIGHT * fontScale;
  const { accountId } = useAccountScope();
  return (
    <ScreenFrame>
      <ScrollBody>
        <BrandHeader title={t('paywall.title')} message={t('paywall.message')} />
        {isTall && <FeatureList />}
        {billing ? <PlanChooser billing={billing} /> : <StoreUnavailable />}
        <Column>
          <RestoreButton variant="plain" />
          <Row wrap style={styles.links}>
            {accountId ? (
              <TextButton
                color="muted"
                label={t('account.title')}
                onPress={() => navigation.navigate('Account')}
              />
            ) : (
              <TextButton
                color="muted"
                label={t('signIn.title')}
                onPress={() => navigation.navigate('SignIn')}
              />
            )}
            <TextButton
              color="muted"
              label={t('paywall.help')}
              onPress={() => navigation.navigate('Help')}
            />
            <TextButton
              color="muted"
              label={t('legal.terms.title')}
              onPress={() => navigation.navigate('Legal', { document: 'terms' })}
            />
            <TextButton
              color="muted"
              label={t('legal.privacy.title')}
              onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
            />
          </Row>
        </Column>
        {!isTall && <FeatureList />}
      </ScrollBody>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', columnGap: SPACING.xl } });
