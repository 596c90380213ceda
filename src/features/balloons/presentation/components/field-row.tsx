import { Children, type ReactNode } from 'react';

import { Column, Row } from '@/core/components/layout';

/** Sets fields side by side at equal width. */
export function FieldRow({ children }: { readonly children: ReactNode }) {
  return (
    <Row gap="md" align="flex-start">
      {Children.map(children, (field) => (
        <Column grow>{field}</Column>
      ))}
    </Row>
  );
}
