import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ReportForm } from '@/components/community/ReportForm';
import { EntryList } from '@/components/study/EntryList';
import { VerseStepper } from '@/components/study/VerseStepper';
import { StackScreen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { TextButton } from '@/components/ui/TextButton';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import type { ScreenProps } from '@/hooks/app/use-app-navigation';

export function StudyScreen({ navigation, route }: ScreenProps<'Study'>) {
  const { t } = useTranslation();
  const { accountId } = useAccountScope();
  const isFocused = useIsFocused();
  const [verse, setVerse] = useState(route.params.verse);
  const [reportedId, setReportedId] = useState<string>();

  /** A signed-out reader gets the report sheet on returning from sign-in. */
  function reportEntry(entryId: string): void {
    setReportedId(entryId);
    if (!accountId) navigation.navigate('SignIn');
  }

  return (
    <StackScreen
      title={t('study.title')}
      headerAction={
        <TextButton label={t('sources.title')} onPress={() => navigation.navigate('Sources')} />
      }
    >
      <EntryList key={verse.index} verse={verse} onReport={reportEntry} />
      <VerseStepper verse={verse} onStep={setVerse} />
      {reportedId !== undefined && accountId !== null && isFocused && (
        <Sheet title={t('study.report')} onClose={() => setReportedId(undefined)}>
          <ReportForm targetType="study" targetId={reportedId} />
        </Sheet>
      )}
    </StackScreen>
  );
}
