import * as z from 'zod';

import {
  emailSchema,
  newPasswordSchema,
  roleSchema,
  userSchema,
} from '../accounts';
import {
  assetIdSchema,
  doneSchema,
  languageSchema,
  pageOf,
  pageQuerySchema,
  text,
  uuidParamsSchema,
} from '../common';
import type { Endpoint } from '../endpoint';
import { changesOf } from './changes';

export const PASSWORD_LINK_HOURS = { invite: 7 * 24, reset: 24 } as const;
const MAX_AREAS = 500;

/** A node of the asset tree, named with the nodes above it. */
export const areaSchema = z.object({ id: z.string(), label: z.string() });
export type Area = z.infer<typeof areaSchema>;

const managedUserSchema = userSchema
  .pick({
    id: true,
    email: true,
    displayName: true,
    role: true,
    admin: true,
    language: true,
    contractActive: true,
  })
  .extend({
    areas: z.array(areaSchema),
    active: z.boolean(),
    /** False from an invite or a reset until its link is used. */
    hasPassword: z.boolean(),
    linkExpiresAt: z.string().nullable(),
    /** The open alarms that they have, which deactivating them releases. */
    openAlarmCount: z.number(),
  });
export type ManagedUser = z.infer<typeof managedUserSchema>;

export const userProfileSchema = z.object({
  email: emailSchema,
  displayName: text(1, 100),
  role: roleSchema,
  admin: z.boolean(),
  language: languageSchema,
  areaIds: z.array(assetIdSchema).max(MAX_AREAS),
});
export type UserProfile = z.infer<typeof userProfileSchema>;

/** The server keeps only the token's hash, so it is shown this once. */
const passwordLinkSchema = z.object({
  user: managedUserSchema,
  token: z.string(),
  expiresAt: z.string(),
});
export type PasswordLink = z.infer<typeof passwordLinkSchema>;

const linkTokenSchema = z.object({ token: text(1, 200) });

export const userAdminApi = {
  list: {
    method: 'GET',
    path: '/admin/users',
    summary: "The organisation's users, by e-mail address",
    access: 'admin',
    query: pageQuerySchema,
    response: pageOf(managedUserSchema),
  },
  invite: {
    method: 'POST',
    path: '/admin/users',
    summary: 'Add a user, with a one-time link that sets their password',
    access: 'admin',
    body: userProfileSchema,
    response: passwordLinkSchema,
  },
  update: {
    method: 'PATCH',
    path: '/admin/users/:id',
    summary: 'Change, deactivate or reactivate a user',
    access: 'admin',
    params: uuidParamsSchema,
    body: changesOf(userProfileSchema.extend({ active: z.boolean() })),
    response: managedUserSchema,
  },
  resetPassword: {
    method: 'POST',
    path: '/admin/users/:id/password-link',
    summary: "End a user's sessions and password, and make a new one-time link",
    access: 'admin',
    params: uuidParamsSchema,
    response: passwordLinkSchema,
  },
} as const satisfies Record<string, Endpoint>;

export const passwordLinkApi = {
  inspect: {
    method: 'POST',
    path: '/auth/password-link',
    summary: 'Whose password a one-time link sets',
    access: 'public',
    body: linkTokenSchema,
    response: z.object({
      email: z.string(),
      organisation: z.string(),
      admin: z.boolean(),
    }),
  },
  redeem: {
    method: 'POST',
    path: '/auth/set-password',
    summary: 'Set a password, which uses up the link',
    access: 'public',
    body: linkTokenSchema.extend({ password: newPasswordSchema }),
    response: doneSchema,
  },
} as const satisfies Record<string, Endpoint>;
