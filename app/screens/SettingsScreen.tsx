import { useTranslation } from 'react-i18next';
import { RestoreButton } from '@/components/billing/RestoreButton';
import { AccountSection } from '@/components/settings/AccountSection';
import { AppearanceControls } from '@/components/settings/AppearanceControls';
import { PaceSetting } from '@/components/settings/PaceSetting';
import { TranslationRow } from '@/components/settings/TranslationRow';
import { LinkRow } from '@/components/ui/ListRow';
import { ScrollBody, TabScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useAppNavigation } from '@/hooks/app/use-app-navigation';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <TabScreen title={t('tabs.Settings')}>
      <ScrollBody>
        <Section title={t('settings.reading')}>
          <TranslationRow />
          <AppearanceControls />
          <PaceSetting />
        </Section>
        <AccountSection />
        <Section title={t('settings.about')}>
          <LinkRow
            icon="help-circle-outline"
            label={t('help.title')}
            onPress={() => navigation.navigate('Help')}
          />
          <RestoreButton variant="row" />
          <LinkRow
            icon="document-text-outline"
            label={t('credits.title')}
            onPress={() => navigation.navigate('Credits')}
          />
        </Section>
      </ScrollBody>
    </TabScreen>
  );
}
