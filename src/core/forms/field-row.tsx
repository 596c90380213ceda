import { Children, type ReactNode } from 'react';

import { Column, Row } from '@/core/components/layout';
import { useIsLargeText } from '@/core/components/use-is-large-text';

/** Sets fields side by side at equal width, or stacks them with large text. */
export function FieldRow({ children }: { readonly children: ReactNode }) {
  const isStacked = useIsLargeText();
  if (isStacked) return <Column gap="md">{children}</Column>;
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (field) => (
        <Column grow>{field}</Column>
      ))}
    </Row>
  );
}
