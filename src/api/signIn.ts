import { queryClient } from "@/api/queryClient";
import { keepStored } from "@/device/keepStored";
import { readSecret, removeSecret, writeSecret } from "@/device/secrets";
import type { Grant } from "@domain/account/api";
import type { Me } from "@domain/account/member";
import { proxy, subscribe, useSnapshot } from "valtio";

export interface Tokens {
  memberId: string;
  accessToken: string;
  refreshToken: string;
}

const TOKENS_KEY = "nefes.tokens";

/** Who is signed in on this device, as last heard from the server, so that the app also opens offline. */
export const signInState = proxy<{ me: Me | null }>({ me: null });

export const signInLoaded = keepStored("nefes.signIn", signInState);

// One account's answers never reach the next, also when it is another browser tab that signs in or out.
let cachedFor: string | undefined;
subscribe(
  signInState,
  () => {
    if (signInState.me?.id !== cachedFor) queryClient.clear();
    cachedFor = signInState.me?.id;
  },
  true,
);

export function useSignedIn(): Me | null {
  return useSnapshot(signInState).me as Me | null;
}

/** Read afresh each time: another browser tab may have rotated them. */
export async function readTokens(): Promise<Tokens | null> {
  return JSON.parse((await readSecret(TOKENS_KEY)) ?? "null") as Tokens | null;
}

export function saveTokens({ user, accessToken, refreshToken }: Grant): Promise<void> {
  return writeSecret(
    TOKENS_KEY,
    JSON.stringify({ memberId: user.id, accessToken, refreshToken } satisfies Tokens),
  );
}

/** The blood type is health data, so it is never written to the device. */
export function rememberMe(me: Me): void {
  signInState.me = { ...me, bloodType: null };
}

export async function enterAccount(grant: Grant): Promise<void> {
  await saveTokens(grant);
  rememberMe(grant.user);
}

/** Forgets the sign-in on this device. What is stored under `memberKey` stays for the member's return. */
export async function leaveAccount(): Promise<void> {
  await removeSecret(TOKENS_KEY);
  signInState.me = null;
}
