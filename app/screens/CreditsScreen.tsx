import { useTranslation } from 'react-i18next';
import { Column } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/ListRow';
import { ScrollBody, StackScreen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { ScreenProps } from '@/hooks/app/use-app-navigation';
import { TRANSLATIONS } from '@/lib/bible/translations';

export function CreditsScreen({ navigation }: ScreenProps<'Credits'>) {
  const { t } = useTranslation();
  const { translationIds } = useRuntime().library;
  return (
    <StackScreen title={t('credits.title')}>
      <ScrollBody>
        <Section title={t('credits.scripture')}>
          {translationIds.map((id) => (
            <Column key={id}>
              <Text variant="strong">{TRANSLATIONS[id].name}</Text>
              <Text variant="caption" color="muted">
                {t(`credits.texts.${id}`)}
              </Text>
            </Column>
          ))}
        </Section>
        <Section title={t('study.label')}>
          <LinkRow
            icon="library-outline"
            label={t('sources.title')}
            onPress={() => navigation.navigate('Sources')}
          />
        </Section>
        <Text variant="caption" color="muted">
          {t('credits.fonts')}
        </Text>
      </ScrollBody>
    </StackScreen>
  );
}
