import type { ReactNode } from 'react';
import { Card } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text variant="overline" color="accent" role="heading">
        {title}
      </Text>
      <Card>{children}</Card>
    </Column>
  );
}
