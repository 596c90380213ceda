import { z } from 'zod';

import { latLonSchema } from '@/core/geo/coordinates-schema';

export const ONE_TAP_KINDS = ['landing_soon', 'permission_to_land', 'do_not_land_here'] as const;

export const noticeKindSchema = z.enum([
  ...ONE_TAP_KINDS,
  'intended_field',
  'field_cleared',
  'landed',
]);
export type NoticeKind = z.infer<typeof noticeKindSchema>;

export const noticeLocationSchema = latLonSchema.extend({ name: z.string().optional() });
export type NoticeLocation = Readonly<z.infer<typeof noticeLocationSchema>>;

/** A one-tap message, an intended field or a landing. */
export const noticeSchema = z.object({
  id: z.string(),
  senderId: z.string(),
  senderName: z.string(),
  kind: noticeKindSchema,
  location: noticeLocationSchema.nullable(),
  sentAtMs: z.number(),
});
export type Notice = Readonly<z.infer<typeof noticeSchema>>;

/**
 * ```
 * own:      queued → stored (on the server) → delivered
 *               ↘ refused
 * received: unread → read
 * ```
 */
export const loggedNoticeSchema = noticeSchema.extend({
  status: z.enum(['queued', 'stored', 'delivered', 'refused', 'unread', 'read']),
});
export type LoggedNotice = Readonly<z.infer<typeof loggedNoticeSchema>>;
export type NoticeStatus = LoggedNotice['status'];

export interface Delivery {
  readonly noticeId: string;
  readonly isDelivered: boolean;
}
