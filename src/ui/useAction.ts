import { call, type InputArgument } from "@/api/call";
import { refresh } from "@/api/queryClient";
import { useErrorText } from "@/hooks/useErrorText";
import { toast } from "@/ui/toast";
import type { Endpoint, Inputs, Sent } from "@domain/endpoint";
import { useMutation } from "@tanstack/react-query";

interface ActionPlan<Answer> {
  /** The endpoints whose answers this action changes. It stays busy until they have loaded again. */
  refreshes?: Endpoint[];
  /** A toast for success. */
  done?: string;
  onDone?: (answer: Answer) => void;
}

/** A write behind a single tap. A failure shows as a toast; a form uses `useSchemaForm` instead. */
export function useAction<I extends Inputs, Answer>(
  endpoint: Endpoint<I, Answer>,
  { refreshes = [], done, onDone }: ActionPlan<NoInfer<Answer>> = {},
) {
  const errorText = useErrorText();
  const { mutate, isPending } = useMutation({
    mutationFn: (input: Sent<I>) => call(endpoint, ...([input] as InputArgument<I>)),
    onSuccess: (answer) => {
      if (done) toast(done);
      onDone?.(answer);
      return refresh(...refreshes);
    },
    onError: (error) => {
      toast(errorText.ofFailure(error), "failed");
      void refresh(...refreshes);
    },
  });
  return { run: (input: Sent<I>) => mutate(input), busy: isPending };
}
