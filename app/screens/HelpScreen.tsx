import { useTranslation } from 'react-i18next';
import { PlanSummary } from '@/components/billing/PlanSummary';
import { RestoreButton } from '@/components/billing/RestoreButton';
import { Divider } from '@/components/ui/Card';
import { LinkRow, ListRow } from '@/components/ui/ListRow';
import { ScrollBody, StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { ScreenProps } from '@/hooks/app/use-app-navigation';
import { openExternalUrl } from '@/services/links/open-external-url';

const DOCUMENTS = ['guidelines', 'terms', 'privacy'] as const;

export function HelpScreen({ navigation }: ScreenProps<'Help'>) {
  const { t } = useTranslation();
  const { billing, supportEmail } = useRuntime().device;
  return (
    <StackScreen title={t('help.title')}>
      <ScrollBody>
        <Section title={t('help.plan')}>
          <PlanSummary />
          <Divider />
          <RestoreButton variant="row" />
          {billing && (
            <ListRow
              role="link"
              icon="card-outline"
              trailingIcon="open-outline"
              label={t('help.manage')}
              onPress={() => openExternalUrl(billing.manageSubscriptionUrl)}
            />
          )}
        </Section>
        <Section title={t('paywall.help')}>
          <ListRow
            role="link"
            icon="mail-outline"
            trailingIcon="open-outline"
            label={t('help.contact')}
            detail={supportEmail}
            onPress={() => openExternalUrl(`mailto:${supportEmail}`)}
          />
          {DOCUMENTS.map((document) => (
            <LinkRow
              key={document}
              icon="document-text-outline"
              label={t(`legal.${document}.title`)}
              onPress={() => navigation.navigate('Legal', { document })}
            />
          ))}
        </Section>
      </ScrollBody>
    </StackScreen>
  );
}
