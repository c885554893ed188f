import * as z from 'zod';

import {
  doneSchema,
  languageSchema,
  queuedWriteSchema,
  text,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';

const ROLES = ['maintainer', 'manager'] as const;
export const roleSchema = z.enum(ROLES);
export type Role = z.infer<typeof roleSchema>;

export const emailSchema = z.string().trim().toLowerCase().max(254).email();
export const newPasswordSchema = z.string().min(10).max(200);

/** Which alerts a user wants to be pushed. */
export const notificationSettingsSchema = z.object({
  critical: z.boolean(),
  major: z.boolean(),
  assigned: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

export const userSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  admin: z.boolean(),
  language: z.string(),
  areaIds: z.array(z.string()),
  contractActive: z.boolean(),
  pushTokens: z.array(z.string()),
  notifications: notificationSettingsSchema,
  /** Until then the user is alerted only for alarms assigned to them. */
  offDutyUntil: z.string().nullish(),
});
export type User = z.infer<typeof userSchema>;

export const MAX_OFF_DUTY_DAYS = 31;

export const isOffDuty = (
  { offDutyUntil }: Pick<User, 'offDutyUntil'>,
  now: number,
) => !!offDutyUntil && Date.parse(offDutyUntil) > now;

/** What everyone in an organisation may know of a user. */
export const colleagueSchema = userSchema
  .pick({ id: true, displayName: true, role: true, offDutyUntil: true })
  .extend({ active: z.boolean() });
export type Colleague = z.infer<typeof colleagueSchema>;

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1).max(200),
});

const passwordChangeSchema = z.object({
  currentPassword: credentialsSchema.shape.password,
  newPassword: newPasswordSchema,
});

/** As a form has it, typed twice. */
export const newPasswordFormSchema = z
  .object({ newPassword: newPasswordSchema, repeated: z.string() })
  .refine(({ newPassword, repeated }) => newPassword === repeated, {
    path: ['repeated'],
    error: 'The two passwords differ',
  });

export const passwordChangeFormSchema = newPasswordFormSchema.safeExtend({
  currentPassword: credentialsSchema.shape.password,
});

/** The `reason` of a refused change whose `currentPassword` is wrong. */
export const WRONG_PASSWORD = 'wrong_password';

export const ACCESS_TOKEN_SECONDS = 15 * 60;

export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type Session = z.infer<typeof sessionSchema>;

const refreshTokenSchema = z.object({ refreshToken: text(1, 500) });

export const accountsApi = {
  signIn: {
    method: 'POST',
    path: '/auth/sign-in',
    summary: 'Sign in',
    access: 'public',
    body: credentialsSchema,
    response: sessionSchema,
  },
  refresh: {
    method: 'POST',
    path: '/auth/refresh',
    summary: 'Exchange a refresh token for new tokens',
    access: 'public',
    body: refreshTokenSchema,
    response: sessionSchema,
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End a session and drop its push token',
    access: 'public',
    body: refreshTokenSchema,
    response: doneSchema,
  },
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    access: 'user',
    response: userSchema,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the language, the notification settings or time off duty',
    access: 'user',
    body: queuedWriteSchema.extend({
      language: languageSchema.optional(),
      notifications: notificationSettingsSchema.optional(),
      /** Null puts the user back on duty. */
      offDutyUntil: timestampSchema.nullish(),
    }),
    response: userSchema,
  },
  changePassword: {
    method: 'POST',
    path: '/me/password',
    summary: "Change one's own password, which ends one's other sessions",
    access: 'user',
    body: passwordChangeSchema,
    response: doneSchema,
  },
} as const satisfies Record<string, Endpoint>;
