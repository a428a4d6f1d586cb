import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { RadioRow } from '@/components/ui/ListRow';
import { ErrorNotice } from '@/components/ui/Notice';
import { useCloseSheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useAccountScope } from '@/hooks/account/use-account-scope';
import { useDraft } from '@/hooks/community/use-draft';
import { REPORT_REASONS, type ReportReason, type ReportTargetType } from '@/lib/community/posts';
import { findTextProblem, TEXT_LIMITS } from '@/lib/text/user-text';
import { createReport } from '@/services/api/generated';
import { showToast } from '@/services/toast/toasts';

/** Sheet content for reporting a Voice, a prayer request or a commentary entry. */
export function ReportForm({
  targetType,
  targetId,
}: {
  targetType: ReportTargetType;
  targetId: string;
}) {
  const { t } = useTranslation();
  const { client } = useAccountScope();
  const closeSheet = useCloseSheet();
  const [selectedReason, setSelectedReason] = useState<ReportReason>();
  const { draft, editDraft, deleteDraft } = useDraft(`report/${targetId}`);
  const note = draft.body;
  const report = useMutation({
    mutationFn: (reason: ReportReason) =>
      createReport({ client, body: { targetType, targetId, reason, note } }),
    onSuccess() {
      deleteDraft(draft.id);
      closeSheet();
      showToast(t('report.sent'));
    },
  });
  const isNoteTooLong = findTextProblem(note, TEXT_LIMITS.reportNote) === 'too_long';

  return (
    <>
      <Column role="radiogroup" aria-label={t('report.reason')}>
        {REPORT_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            label={t(`report.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </Column>
      <TextField
        isInSheet
        multiline
        label={t('report.note')}
        value={note}
        onChangeText={(body) => editDraft({ body })}
        characterLimit={TEXT_LIMITS.reportNote}
      />
      <ErrorNotice error={report.error} />
      <Button
        label={t('report.send')}
        isBusy={report.isPending}
        isDisabled={!selectedReason || isNoteTooLong}
        onPress={() => selectedReason && report.mutate(selectedReason)}
      />
    </>
  );
}
