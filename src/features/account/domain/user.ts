import { z } from 'zod';

export const ROLES = ['pilot', 'crew'] as const;
export type Role = (typeof ROLES)[number];

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  /** Empty until chosen. */
  displayName: z.string(),
  role: z.enum(ROLES).nullable(),
  /** As of the last contact with the server; a trial may have passed `trialEndsAt` since. */
  entitlement: z.enum(['none', 'trial', 'pro']),
  trialEndsAt: z.number().nullable(),
  crewAddonSlots: z.number(),
  disclaimerAcceptedAt: z.number().nullable(),
});
export type User = Readonly<z.infer<typeof userSchema>>;

export const MAX_DISPLAY_NAME_LENGTH = 80;
export const SIGN_IN_CODE_LENGTH = 6;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());
export const profileSchema = z.object({
  displayName: z.string().trim().min(1).max(MAX_DISPLAY_NAME_LENGTH),
  role: z.enum(ROLES),
});
export type Profile = z.infer<typeof profileSchema>;

/** Returns the first step that the user still has to complete, or null. */
export function findOnboardingStep(user: User): 'profile' | 'disclaimer' | null {
  if (user.displayName === '' || user.role === null) return 'profile';
  return user.disclaimerAcceptedAt === null ? 'disclaimer' : null;
}
