import { defineStyles } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/app/use-announcement';
import { formatError } from '@/services/language/format';
import { RADII, SIZES, SPACING } from '@/theme/tokens';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** An inline message, which screen readers announce. */
export function Notice({ message }: { message: string }) {
  useAnnouncement(message);
  return (
    <Row role="alert" gap="sm" style={useStyles().notice}>
      <Icon name="alert-circle-outline" color="accent" size={SIZES.smallIcon} />
      <Text variant="caption">{message}</Text>
    </Row>
  );
}

export function ErrorNotice({ error }: { error: unknown }) {
  return error ? <Notice message={formatError(error)} /> : null;
}

const useStyles = defineStyles((colors) => ({
  notice: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.accent,
  },
}));
