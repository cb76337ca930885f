import { rememberMe, signInState } from "@/api/signIn";
import { useApi } from "@/hooks/useApi";
import { accountApi } from "@domain/account/api";
import type { Me } from "@domain/account/member";
import { useEffect } from "react";

/** The member as the server has them, or as this device remembers them until it answers. */
export function useCurrentMe(remembered: Me): Me {
  const { data } = useApi(accountApi.me, {});
  useEffect(() => {
    if (data && signInState.me?.id === data.id) rememberMe(data);
  }, [data]);
  return data ?? remembered;
}
