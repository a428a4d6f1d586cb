import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { QuotedVerse } from '@/components/scripture/QuotedVerse';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Confirmation } from '@/components/ui/Confirmation';
import { Row } from '@/components/ui/Layout';
import { Pill } from '@/components/ui/Pill';
import { Sheet } from '@/components/ui/Sheet';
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
type ModerationAction = ModerateData['body']['action'];

function ReportedVerse({ verseRef }: { verseRef: string }) {
  const { data: verse } = useVerse(verseRef);
  return verse ? <QuotedVerse verse={verse} /> : null;
}

export function ReportedPostCard({ item }: { item: QueueItem }) {
  const { t } = useTranslation();
  const { client, queryClient } = useAccountScope();
  const { targetType, targetId } = item;
  const [chosenAction, setChosenAction] = useState<ModerationAction>();

  async function applyAction(action: ModerationAction): Promise<void> {
    await moderate({ client, body: { targetType, targetId, action } });
    void queryClient.invalidateQueries();
  }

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
      <Row wrap gap="sm">
        {MODERATION_ACTIONS.filter((action) => action !== 'ban' || item.canBan).map((action) => (
          <Button
            key={action}
            variant="outlined"
            label={t(`moderation.actions.${action}`)}
            onPress={() => setChosenAction(action)}
          />
        ))}
      </Row>
      {chosenAction && (
        <Sheet
          title={t(`moderation.actions.${chosenAction}`)}
          onClose={() => setChosenAction(undefined)}
        >
          <Confirmation
            message={t(`moderation.effects.${chosenAction}`)}
            confirmLabel={t('common.confirm')}
            onConfirm={() => applyAction(chosenAction)}
          />
        </Sheet>
      )}
    </Card>
  );
}
