import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { SourceCard } from '@/components/study/SourceCard';
import { LoadingState } from '@/components/ui/LoadingState';
import { ScrollBody, StackScreen } from '@/components/ui/Screen';
import { StatusMessage } from '@/components/ui/StatusMessage';
import { Text } from '@/components/ui/Text';
import { useRuntime } from '@/contexts/RuntimeContext';

export function SourcesScreen() {
  const { t } = useTranslation();
  const query = useQuery(useRuntime().study.createSourcesQuery().options);
  return (
    <StackScreen title={t('sources.title')}>
      <ScrollBody>
        <Text>{t('sources.introduction')}</Text>
        {!query.data && <LoadingState query={query} offlineTitle={t('study.offline')} />}
        {query.data?.length === 0 && (
          <StatusMessage
            icon="library-outline"
            title={t('sources.emptyTitle')}
            message={t('sources.emptyMessage')}
          />
        )}
        {query.data?.map((source) => (
          <SourceCard key={source.id} source={source} />
        ))}
      </ScrollBody>
    </StackScreen>
  );
}
