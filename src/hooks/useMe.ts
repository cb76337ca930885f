import type { Me } from "@domain/account/member";
import { createContext, use } from "react";

export const MeContext = createContext<Me | null>(null);

/** The signed-in member, on any screen behind the sign-in. `refresh(accountApi.me)` updates it. */
export function useMe(): Me {
  const me = use(MeContext);
  if (!me) throw new Error("useMe is only for screens behind the sign-in.");
  return me;
}
