import { accountApi } from "@domain/account/api";
import { fold } from "@domain/fold";
import { confirmEmail, markEmailConfirmed } from "@server/account/confirmation";
import { changeMe, readMe } from "@server/account/me";
import { identify, setPassword } from "@server/account/passwords";
import { createMember } from "@server/account/registration";
import { sendResetCode, spendResetCode } from "@server/account/resets";
import { endAllSignIns, endSignIn, refreshSignIn, startSignIn } from "@server/account/signIns";
import { sql } from "@server/db/queries";
import { Problem } from "@server/http/problem";
import { HOUR_S, MINUTE_S } from "@server/http/rateLimits";
import { guestRoute, memberRoute } from "@server/http/route";
import { redeemInvitation } from "@server/invitations/queries";

export const accountRoutes = [
  guestRoute(
    accountApi.register,
    { limits: [{ count: 30, perS: HOUR_S }] },
    async ({ db, services, body }) => {
      const memberId = await createMember(db, body);
      if (body.inviteCode) await redeemInvitation(db, body.inviteCode, memberId);
      await db.run(sql`select queue_notice('account.welcome', 'mail', ${memberId}, ${memberId})`);
      return startSignIn(db, services, memberId);
    },
  ),

  guestRoute(
    accountApi.signIn,
    {
      // The tight limit is per name and address together, so that one stranger cannot lock a diver out.
      limits: [
        { count: 100, perS: 15 * MINUTE_S },
        { count: 10, perS: 15 * MINUTE_S, by: ({ body }, address) => `${address} ${fold(body.login)}` },
        { count: 200, perS: HOUR_S, by: ({ body }) => fold(body.login) },
      ],
    },
    async ({ db, services, body }) =>
      startSignIn(db, services, await identify(db, body.login, body.password)),
  ),

  // No limit: "I surfaced" may need a fresh token, and a token cannot be guessed.
  guestRoute(accountApi.refresh, {}, ({ db, services, body }) =>
    refreshSignIn(db, services, body.refreshToken),
  ),

  memberRoute(
    accountApi.signOut,
    { asOwner: true, whileLeaving: true },
    async ({ db, services, member, body }) => {
      for (const feature of services.features) await feature.beforeSignOut?.(db, member.id);
      await (body.everywhere ? endAllSignIns(db, member.id) : endSignIn(db, member.signInId));
    },
  ),

  guestRoute(
    accountApi.forgot,
    {
      limits: [
        { count: 30, perS: HOUR_S },
        { count: 5, perS: HOUR_S, by: ({ body }) => body.email },
      ],
    },
    ({ db, services, body }) => sendResetCode(db, services.cipher, body.email),
  ),

  guestRoute(accountApi.reset, { limits: [{ count: 60, perS: HOUR_S }] }, async ({ db, services, body }) => {
    const memberId = await spendResetCode(db, services.cipher, body.email, body.code);
    if (!memberId) return new Problem("wrong_reset_code");
    await setPassword(db, memberId, body.password);
    await markEmailConfirmed(db, memberId);
    await endAllSignIns(db, memberId);
    return startSignIn(db, services, memberId);
  }),

  guestRoute(accountApi.confirmEmail, {}, ({ db, services, body }) =>
    confirmEmail(db, services, body.userId, body.proof),
  ),

  memberRoute(
    accountApi.resendConfirmation,
    { asOwner: true, limits: [{ count: 5, perS: HOUR_S }] },
    async ({ db, member }) => {
      await db.run(sql`select queue_notice('account.confirm', 'mail', ${member.id}, ${member.id})`);
    },
  ),

  memberRoute(accountApi.me, { whileLeaving: true }, ({ db, services, member }) =>
    readMe(db, services, member.id),
  ),

  memberRoute(accountApi.changeMe, {}, async (context) => {
    await changeMe(context, context.body);
    return readMe(context.db, context.services, context.member.id);
  }),
];
