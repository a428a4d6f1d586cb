import { useTranslation } from 'react-i18next';
import { Card, Divider } from '@/components/ui/Card';
import { Column, Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { TextButton } from '@/components/ui/TextButton';
import type { StudySource } from '@/services/api/generated';
import { formatNumber } from '@/services/language/format';
import { openExternalUrl } from '@/services/links/open-external-url';
import { formatSourceCitation } from '@/services/study/entry-citation';
import { describeTradition, formatTradition } from '@/services/study/traditions';

export function SourceCard({ source }: { source: StudySource }) {
  const { t } = useTranslation();
  const { digitalSource } = source;
  const url = digitalSource?.url;
  const coverage = {
    count: source.bookCount,
    entries: formatNumber(source.entryCount),
    verses: formatNumber(source.verseCount),
  };
  return (
    <Card testID="study-source">
      <Column gap="xs">
        <Text variant="title" role="heading">
          {source.author}
        </Text>
        <Text variant="caption" color="muted">{`${source.work} · ${source.year}`}</Text>
      </Column>
      <Row>
        <Pill color="commentaryLabel" label={formatTradition(source.tradition)} />
      </Row>
      <Text>{describeTradition(source.tradition)}</Text>
      <Text variant="label">{t('sources.coverage', coverage)}</Text>
      <Divider />
      <Text variant="caption" color="muted">
        {formatSourceCitation(source)}
      </Text>
      {digitalSource && (
        <Column>
          <Text variant="caption" color="muted">
            {t('sources.digitalText', { name: digitalSource.name })}
          </Text>
          {url ? (
            <TextButton
              role="link"
              icon="open-outline"
              label={t('sources.open')}
              onPress={() => openExternalUrl(url)}
            />
          ) : null}
        </Column>
      )}
    </Card>
  );
}
