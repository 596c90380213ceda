import { useState } from 'react';

import { AppText } from '@/core/components/app-text';
import { Button, type ButtonProps } from '@/core/components/button';
import { CodeField } from '@/core/components/code-field';
import { Card } from '@/core/components/section';
import type { AppError } from '@/core/errors/app-error';
import { useAsyncAction } from '@/core/errors/use-async-action';
import { describeError } from '@/core/i18n/describe-error';
import { t } from '@/core/i18n/translate';

import { normalizeTeamCode, TEAM_CODE_LENGTH } from '../../domain/team';
import { useTeam } from '../team-context';
import { useTeamPermissions } from '../use-team-permissions';

const REFUSAL_CODES = ['team_full', 'team_not_found', 'removed', 'already_in_team'] as const;

function describeJoinError(error: AppError): string {
  if (error.kind === 'invalidInput') return t('team.join.errors.incomplete');
  const refusal = REFUSAL_CODES.find((code) => code === error.code);
  return refusal ? t(`team.join.errors.${refusal}`) : describeError(error);
}

interface JoinFormProps {
  readonly initialCode?: string;
  readonly variant?: ButtonProps['variant'];
  readonly onJoined?: () => void;
}

export function JoinForm({ initialCode = '', variant, onJoined }: JoinFormProps) {
  const [code, setCode] = useState(initialCode);
  const join = useTeam((team) => team.join);
  const requestPermissions = useTeamPermissions();
  const { isBusy, error, run, clearError } = useAsyncAction();

  function submit(): void {
    run(() =>
      join(code).andTee(() => {
        requestPermissions();
        onJoined?.();
      })
    );
  }

  return (
    <Card>
      <CodeField
        label={t('team.join.code')}
        length={TEAM_CODE_LENGTH}
        value={code}
        error={error ? describeJoinError(error) : undefined}
        autoCapitalize="characters"
        autoComplete="off"
        returnKeyType="join"
        onChangeText={(text) => {
          setCode(normalizeTeamCode(text));
          clearError();
        }}
        onSubmitEditing={submit}
      />
      <Button label={t('team.join.action')} variant={variant} isBusy={isBusy} onPress={submit} />
      <AppText variant="footnote" color="secondary">
        {t('team.join.privacy')}
      </AppText>
    </Card>
  );
}
