import { queryClient } from "@/api/queryClient";
import { useErrorText } from "@/hooks/useErrorText";
import { askFirst, type Question } from "@/ui/dialogs";
import { toast } from "@/ui/toast";
import { useMutation } from "@tanstack/react-query";

interface StaffWrite {
  send: () => Promise<unknown>;
  /** A toast for success. */
  done: string;
  question?: Question | false;
}

/** A staff action reaches lists, search, profiles, points and the log, so everything is fetched again. */
export const refreshEverything = () => queryClient.invalidateQueries();

export function useStaffWrite() {
  const errorText = useErrorText();
  const { mutate, isPending } = useMutation({
    mutationFn: ({ send }: StaffWrite) => send(),
    onSuccess: (_answer, { done }) => toast(done),
    onError: (error) => toast(errorText.ofFailure(error), "failed"),
    onSettled: refreshEverything,
  });

  async function write(plan: StaffWrite): Promise<void> {
    if (!plan.question || (await askFirst(plan.question))) mutate(plan);
  }
  return { write, busy: isPending };
}
