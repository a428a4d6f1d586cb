import { useTranslation } from 'react-i18next';
import { ScrollBody, StackScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { ScreenProps } from '@/hooks/app/use-app-navigation';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { t } = useTranslation();
  const { supportEmail } = useRuntime().device;
  const { document } = route.params;
  return (
    <StackScreen title={t(`legal.${document}.title`)}>
      <ScrollBody>
        <Text>{t(`legal.${document}.body`)}</Text>
        <Text color="muted" selectable>
          {t('legal.contact', { email: supportEmail })}
        </Text>
      </ScrollBody>
    </StackScreen>
  );
}
