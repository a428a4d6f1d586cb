import { useMutation } from '@tanstack/react-query';
import { showErrorToast } from '@/services/toast/toasts';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface RemovableRowProps {
  label: string;
  detail: string;
  removeLabel: string;
  onRemove(): Promise<unknown>;
}

export function RemovableRow({ label, detail, removeLabel, onRemove }: RemovableRowProps) {
  const removal = useMutation({ mutationFn: onRemove, onError: showErrorToast });
  return (
    <Row gap="md">
      <Column fill>
        <Text>{label}</Text>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
      </Column>
      <TextButton
        label={removeLabel}
        aria-label={`${removeLabel}: ${label}`}
        disabled={removal.isPending}
        onPress={() => removal.mutate()}
      />
    </Row>
  );
}
