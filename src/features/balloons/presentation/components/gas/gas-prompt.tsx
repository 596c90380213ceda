import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';
import { Column, Row } from '@/core/components/layout';

import { CylinderGauge } from '../cylinder-gauge';

const GAUGE_HEIGHT = 72;

interface GasPromptProps {
  readonly title: string;
  readonly message: string;
  /** A button. */
  readonly children: ReactNode;
}

/** An empty state that is low enough to fit under the instruments of a small phone. */
export function GasPrompt({ title, message, children }: GasPromptProps) {
  return (
    <Column gap="lg">
      <Row gap="md" justify="center">
        <CylinderGauge fillFraction={0.55} height={GAUGE_HEIGHT} isActive />
        <CylinderGauge fillFraction={1} height={GAUGE_HEIGHT} />
        <CylinderGauge fillFraction={1} height={GAUGE_HEIGHT} />
      </Row>
      <Column gap="xs">
        <AppText role="heading" variant="subtitle" align="center">
          {title}
        </AppText>
        <AppText color="secondary" align="center">
          {message}
        </AppText>
      </Column>
      {children}
    </Column>
  );
}
