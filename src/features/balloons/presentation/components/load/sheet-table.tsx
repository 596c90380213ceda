import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/layout';
import { Card, Section } from '@/core/components/section';

import type { SheetLine } from '../../describe-load';

interface SheetTableProps {
  readonly title: string;
  readonly lines: readonly SheetLine[];
  readonly footnote?: string;
}

export function SheetTable({ title, lines, footnote }: SheetTableProps) {
  return (
    <Section title={title} footnote={footnote}>
      <Card>
        {lines.map(({ label, value, isTotal }, index) => (
          <Row key={index} accessible gap="md" align="flex-start">
            <Column grow>
              <AppText
                variant={isTotal ? 'headline' : 'detail'}
                color={isTotal ? 'text' : 'secondary'}
              >
                {label}
              </AppText>
            </Column>
            <AppText variant={isTotal ? 'headline' : 'label'}>{value}</AppText>
          </Row>
        ))}
      </Card>
    </Section>
  );
}
