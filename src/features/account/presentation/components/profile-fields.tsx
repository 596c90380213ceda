import { zodResolver } from '@hookform/resolvers/zod';
import CarFront from 'lucide-react-native/icons/car-front';
import { type Control, Controller, useForm } from 'react-hook-form';

import { BalloonIcon } from '@/core/components/balloon-icon';
import { RowGroup, Section } from '@/core/components/section';
import { RadioRow } from '@/core/components/selection-rows';
import { FormField } from '@/core/forms/form-field';
import { t } from '@/core/i18n/translate';
import { hues } from '@/core/theme/tokens';

import {
  MAX_DISPLAY_NAME_LENGTH,
  type Profile,
  profileSchema,
  ROLES,
  type User,
} from '../../domain/user';

export const roleDiscs = {
  pilot: { icon: BalloonIcon, iconColor: hues.blue },
  crew: { icon: CarFront, iconColor: hues.teal },
} as const;

export function useProfileForm({ displayName, role }: User) {
  return useForm<Profile>({
    defaultValues: { displayName, role: role ?? 'pilot' },
    resolver: zodResolver(profileSchema, { error: () => t('account.profile.missingName') }),
  });
}

interface ProfileFieldsProps {
  readonly control: Control<Profile>;
  readonly hasHadTrial?: boolean;
}

export function ProfileFields({ control, hasHadTrial = false }: ProfileFieldsProps) {
  return (
    <>
      <FormField
        control={control}
        name="displayName"
        label={t('account.profile.name')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="role"
        render={({ field }) => (
          <Section
            title={t('account.profile.role')}
            footnote={
              field.value === 'pilot' && !hasHadTrial ? t('account.profile.trialNote') : undefined
            }
          >
            <RowGroup>
              {ROLES.map((role) => (
                <RadioRow
                  key={role}
                  {...roleDiscs[role]}
                  title={t(`account.roles.${role}`)}
                  subtitle={t(`account.roles.${role}Description`)}
                  isSelected={field.value === role}
                  onSelect={() => field.onChange(role)}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      />
    </>
  );
}
