import { call } from "@/api/call";
import { useOnline } from "@/api/connection";
import { refresh } from "@/api/queryClient";
import { useLanguage } from "@/hooks/useLanguage";
import { useMe } from "@/hooks/useMe";
import { accountApi } from "@domain/account/api";
import { useEffect, useEffectEvent } from "react";

/** Has the server write pushes and mail in the language in which the member last used the app. */
export function useServerLanguage(): void {
  const language = useLanguage();
  const online = useOnline();
  const me = useMe();
  const isKnown = useEffectEvent(() => me.language === language);

  useEffect(() => {
    if (!online || isKnown()) return;
    // After a failure, the next start or reconnection tries again.
    call(accountApi.changeMe, { body: { language } }).then(
      () => refresh(accountApi.me),
      () => undefined,
    );
  }, [language, online]);
}
