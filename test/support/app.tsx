import { queryClient } from "@/api/queryClient";
import { enterAccount } from "@/api/signIn";
import { MeContext } from "@/hooks/useMe";
import DialogHost from "@/ui/DialogHost";
import ToastHost from "@/ui/ToastHost";
import { jest } from "@jest/globals";
import { QueryClientProvider } from "@tanstack/react-query";
import { render } from "@testing-library/react-native";

// A timer that waits to clear the cache would keep Jest from ending.
queryClient.setDefaultOptions({
  queries: { gcTime: Infinity, retry: false },
  mutations: { gcTime: Infinity, networkMode: "always" },
});

export const ME = {
  id: "11111111-1111-4111-8111-111111111111",
  username: "deniz",
  role: "member",
  rankId: 1,
  points: 0,
  language: "en",
  avatarUrl: null,
  bloodType: null,
  suspendedUntil: null,
  mutedPushes: [],
};

export async function signInAs(user = ME) {
  await enterAccount({ user, accessToken: "access-1", refreshToken: "refresh-1" });
  queryClient.clear();
}

/** Answers the app's requests with `answer({ method, path, body, token })`: a body, or a `refusal`. To be offline, throw. */
export function answerRequests(answer) {
  const requests = [];
  globalThis.fetch = jest.fn(async (url, { method, headers, body, signal }) => {
    const token = headers.Authorization?.replace("Bearer ", "");
    const request = { method, path: url.replace(/^.*?\/api/, ""), body: body && JSON.parse(body), token };
    requests.push(request);
    const outcome = await answer(request, signal);
    return {
      status: outcome === undefined ? 204 : (outcome?.refusedWith ?? 200),
      text: async () => JSON.stringify(outcome) ?? "",
    };
  });
  return requests;
}

export const refusal = (status, code, extra = {}) => ({
  refusedWith: status,
  error: { code, message: code, ...extra },
});

export function Providers({ children, me = ME }) {
  return (
    <QueryClientProvider client={queryClient}>
      <MeContext value={me}>{children}</MeContext>
      <DialogHost />
      <ToastHost />
    </QueryClientProvider>
  );
}

export const renderInApp = (element, me = ME) => render(<Providers me={me}>{element}</Providers>);
