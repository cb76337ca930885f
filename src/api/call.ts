import { ApiError, failedWith } from "@/api/ApiError";
import { leaveAccount, readTokens, saveTokens, signInLoaded, signInState, type Tokens } from "@/api/signIn";
import { exchange } from "@/api/transport";
import { accountApi } from "@domain/account/api";
import type { Endpoint, Inputs, Sent } from "@domain/endpoint";

/** The input can be left out where the endpoint takes none. */
export type InputArgument<I extends Inputs> = keyof I extends never ? [input?: Sent<I>] : [input: Sent<I>];

/** The screens and the location task may find the same token expired at once; they share one refresh. */
const refreshes = new Map<string, Promise<string>>();

async function rotate({ refreshToken }: Tokens): Promise<string> {
  const isStillCurrent = async () => (await readTokens())?.refreshToken === refreshToken;
  try {
    const grant = await exchange(accountApi.refresh, { body: { refreshToken } });
    if (await isStillCurrent()) await saveTokens(grant);
    return grant.accessToken;
  } catch (error) {
    // Only the server's own refusal ends a sign-in. Being offline never does.
    if (!failedWith(error, "sign_in_ended")) throw error;
    if (await isStillCurrent()) await leaveAccount();
    throw new ApiError("unauthorized");
  } finally {
    refreshes.delete(refreshToken);
  }
}

/**
 * Runs `send` with an access token, and once more with a fresh one if that has expired. Work that outlives a
 * screen names its `memberId`, so that it is never sent as the next account on this phone.
 */
export async function withAccessToken<Result>(
  send: (accessToken: string) => Promise<Result>,
  memberId?: string,
): Promise<Result> {
  await signInLoaded;
  const expected = memberId ?? signInState.me?.id;
  const tokens = await readTokens();
  if (tokens?.memberId !== signInState.me?.id) signInState.me = null;
  if (!tokens || tokens.memberId !== expected) throw new ApiError("unauthorized");
  try {
    return await send(tokens.accessToken);
  } catch (error) {
    if (!failedWith(error, "unauthorized")) throw error;
    const refresh = refreshes.get(tokens.refreshToken) ?? rotate(tokens);
    refreshes.set(tokens.refreshToken, refresh);
    return send(await refresh);
  }
}

/** Calls the API as the signed-in member. A guest's calls use `exchange`. */
export function call<I extends Inputs, Answer>(
  endpoint: Endpoint<I, Answer>,
  ...[input]: InputArgument<I>
): Promise<Answer> {
  return withAccessToken((token) => exchange(endpoint, input ?? ({} as Sent<I>), token));
}

/** Like `call`, but fails unless this very member is signed in. */
export function callAs<I extends Inputs, Answer>(
  memberId: string,
  endpoint: Endpoint<I, Answer>,
  input: Sent<I>,
): Promise<Answer> {
  return withAccessToken((token) => exchange(endpoint, input, token), memberId);
}
