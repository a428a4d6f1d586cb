import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandHeader } from '@/components/app/BrandHeader';
import { ScriptureText } from '@/components/scripture/ScriptureText';
import { VerseCitation } from '@/components/scripture/VerseCitation';
import { AppearanceControls } from '@/components/settings/AppearanceControls';
import { PaceControl } from '@/components/settings/PaceControl';
import { TranslationRow } from '@/components/settings/TranslationRow';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Column } from '@/components/ui/Layout';
import { ListItemFrame } from '@/components/ui/ListItemFrame';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScreenFrame, ScrollBody } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/contexts/RuntimeContext';
import type { ScreenProps } from '@/hooks/app/use-app-navigation';
import { useDeviceState } from '@/hooks/app/use-device-state';
import { useVerse } from '@/hooks/bible/use-verse';
import { DEFAULT_PACE } from '@/lib/streak/pace';
import { SCRIPTURE_FONT_SIZES } from '@/theme/typography';

/** Matthew 5:14, which also shows whether the translation has red letter. */
const PREVIEW_REF = '40.5.14';

function VersePreview() {
  const [textSize] = useDeviceState('textSize');
  const query = useVerse(PREVIEW_REF);
  if (!query.data) return <LoadingState query={query} />;
  return (
    <Card testID="verse-preview">
      <ScriptureText verse={query.data} fontSize={SCRIPTURE_FONT_SIZES[textSize]} isCompact />
      <VerseCitation location={query.data} />
    </Card>
  );
}

export function OnboardingScreen({ navigation }: ScreenProps<'Onboarding'>) {
  const { t } = useTranslation();
  const { readingLog } = useRuntime();
  const [account] = useDeviceState('account');
  const [, setHasOnboarded] = useDeviceState('hasOnboarded');
  // A restored backup can bring a pace with it.
  const [pace, setPace] = useState(
    () => readingLog.store.getState().paceChanges.at(-1)?.pace ?? DEFAULT_PACE
  );

  function finishOnboarding(): void {
    readingLog.changePace(pace);
    setHasOnboarded(true);
  }

  return (
    <ScreenFrame>
      <ScrollBody>
        <BrandHeader title={t('onboarding.title')} message={t('onboarding.message')} />
        <VersePreview />
        <Column gap="md">
          <TranslationRow />
          <AppearanceControls />
          <PaceControl pace={pace} onChange={setPace} />
        </Column>
      </ScrollBody>
      <Divider />
      <ListItemFrame>
        <Button label={t('onboarding.continue')} onPress={finishOnboarding} />
        {account ? (
          <Text variant="caption" color="muted" isCentered>
            {t('account.signedInAs', { email: account.email })}
          </Text>
        ) : (
          <Button
            variant="plain"
            label={t('onboarding.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </ListItemFrame>
    </ScreenFrame>
  );
}
