import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { ErrorNotice } from '@/components/ui/Notice';
import { Input, LengthCounter, TextField } from '@/components/ui/TextField';
import { defineStyles } from '@/contexts/ThemeContext';
import { useDeviceState } from '@/hooks/app/use-device-state';
import type { ComposerState } from '@/hooks/community/use-composer';
import type { PostType } from '@/lib/community/posts';
import { TEXT_LIMITS } from '@/lib/text/user-text';
import { RADII, SIZES, SPACING } from '@/theme/tokens';
import { FirstPostSheet } from './FirstPostSheet';

interface ComposerProps {
  type: PostType;
  composer: ComposerState;
  onSubmitted(): void;
}

export function Composer({ type, composer, onSubmitted }: ComposerProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [account] = useDeviceState('account');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { draft, changeDraft, isSending } = composer;
  // While the post is in the list as pending, the field looks empty. A failure brings it back.
  const body = isSending ? '' : draft.body;

  function submitDraft(): void {
    composer.submitDraft();
    onSubmitted();
  }

  function handleSend(): void {
    if (account?.displayName && account.acceptedGuidelines) submitDraft();
    else setIsSheetOpen(true);
  }

  return (
    <Column gap="sm" style={styles.composer}>
      <ErrorNotice error={composer.error} />
      {type === 'prayer' && body !== '' && (
        <TextField
          label={t('prayers.nameShown')}
          placeholder={account?.displayName ?? undefined}
          value={draft.nameShown}
          onChangeText={(nameShown) => changeDraft({ nameShown })}
          characterLimit={TEXT_LIMITS.name}
        />
      )}
      <Row gap="sm" style={styles.inputRow}>
        <Input
          multiline
          label={t(`posts.${type}.prompt`)}
          placeholder={t(`posts.${type}.prompt`)}
          value={body}
          readOnly={isSending}
          onChangeText={(text) => changeDraft({ body: text })}
          style={styles.input}
        />
        <IconButton
          icon="arrow-up"
          color="onAccent"
          label={t('posts.send')}
          disabled={!composer.canSubmit}
          onPress={handleSend}
          style={styles.sendButton}
        />
      </Row>
      {body !== '' && <LengthCounter text={body} limit={TEXT_LIMITS.post} />}
      {isSheetOpen && (
        <FirstPostSheet onAccepted={submitDraft} onClose={() => setIsSheetOpen(false)} />
      )}
    </Column>
  );
}

const useStyles = defineStyles((colors) => ({
  composer: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderTopWidth: 1,
    borderTopColor: colors.line,
    backgroundColor: colors.surface,
  },
  inputRow: { alignItems: 'flex-end' },
  input: { flex: 1, maxHeight: 132, paddingHorizontal: SPACING.lg, borderRadius: SIZES.button / 2 },
  sendButton: {
    width: SIZES.button,
    height: SIZES.button,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
}));
