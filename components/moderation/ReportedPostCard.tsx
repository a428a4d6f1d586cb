import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { QuotedVerse } from '@/components/scripture/QuotedVerse';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import { useVerse } from '@/hooks/bible/use-verse';
import { MODERATION_ACTIONS } from '@/lib/community/moderation';
import {
  type ListModerationQueueResponse,
  type ModerateData,
  moderate,
} from '@/services/api/generated';
import { formatAge } from '@/services/language/format';

type QueueItem = ListModerationQueueResponse['items'][number];

function ReportedVerse({ verseRef }: { verseRef: string }) {
  const { data: verse } = useVerse(verseRef);
  return verse ? <QuotedVerse verse={verse} /> : null;
}

export function ReportedPostCard({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const { client, queryClient } = useAccountScope();
  const { targetType, targetId } = item;
  const decision = useMutation({
    mutationFn: (action: ModerateData['body']['action']) =>
      moderate({ client, body: { targetType, targetId, action } }),
    onSettled: () => queryClient.invalidateQueries(),
  });

  return (
    <Card testID="reported-post">
      <Row spread wrap gap="sm">
        <Text variant="overline" color="accent">
          {t(`moderation.targetTypes.${targetType}`)}
        </Text>
        <Pill
          label={t(`moderation.statuses.${item.status}`)}
          isFilled={item.status === 'under_review'}
        />
      </Row>
      <Row wrap gap="sm">
        <Text variant="strong">{item.nameShown ?? t('moderation.deletedAccount')}</Text>
        {item.isAuthorBanned && <Pill label={t('moderation.authorBanned')} />}
      </Row>
      <Text>{item.body}</Text>
      {item.ref !== null && <ReportedVerse verseRef={item.ref} />}
      <Divider />
      <Text variant="label">{t('moderation.reportCount', { count: item.reports.length })}</Text>
      <Text variant="caption" color="muted">
        {item.reports
          .map(({ reason, note, createdAt }) =>
            [t(`report.reasons.${reason}`), formatAge(createdAt), note].filter(Boolean).join(' · ')
          )
          .join('\n')}
      </Text>
      <ErrorNotice error={decision.error} />
      <Row wrap gap="sm">
        {MODERATION_ACTIONS.filter((action) => action !== 'ban' || item.canBan).map((action) => (
          <Button
            key={action}
            variant="outlined"
            label={t(`moderation.actions.${action}`)}
            isDisabled={decision.isPending}
            onPress={() => decision.mutate(action)}
          />
        ))}
      </Row>
    </Card>
  );
}
