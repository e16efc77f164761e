import type { Endpoint, RequestOf, ResponseOf } from "@shelftrail/domain/api/endpoint";
import { useMutation } from "@tanstack/react-query";
import { errorMessage } from "../services/api/errorMessage";
import type { RequestParts } from "../services/api/transport";
import { toast } from "../utils/toast";
import { useServices } from "./useServices";

interface Options<E> {
  /** Starts of the paths whose queries it makes stale. By default all are. */
  invalidates?: readonly string[];
  /** A toast to show when it worked. */
  success?: string;
  onSuccess?(reply: ResponseOf<E>, request: RequestOf<E>): void;
}

const showFailure = (error: unknown) => toast.error(errorMessage(error));

/**
 * Writes through an endpoint. `mutate` shows a failure as a toast unless it is given an `onError`;
 * `mutateAsync` throws it, for a form or a dialog to show.
 */
export function useApiMutation<E extends Endpoint>(endpoint: E, options: Options<E> = {}) {
  const { api, queries } = useServices();
  const mutation = useMutation({
    mutationFn: (request: RequestOf<E> & RequestParts) =>
      api.call<Endpoint>(endpoint, request) as Promise<ResponseOf<E>>,
    onSuccess(reply, request) {
      if (options.success) toast.success(options.success);
      options.onSuccess?.(reply, request);
      void queries.invalidate(options.invalidates);
    },
  });
  const mutate = (
    request: RequestOf<E> & RequestParts,
    handlers?: { onSuccess?(reply: ResponseOf<E>): void; onError?(error: Error): void },
  ) =>
    void mutation.mutateAsync(request).then(handlers?.onSuccess, handlers?.onError ?? showFailure);
  return { ...mutation, mutate };
}

/** Fetches an endpoint's file, then saves it (browser) or offers it to the share sheet (phone). */
export function useDownload() {
  const { api, files } = useServices();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ endpoint, request }: { endpoint: Endpoint; request?: RequestParts }) =>
      files.save((adapter) => api.download(endpoint, { ...request, adapter })),
    onError: showFailure,
  });
  return {
    download: <E extends Endpoint>(
      endpoint: E,
      request?: RequestOf<E> & RequestParts,
      onSuccess?: () => void,
    ) => mutate({ endpoint, request }, { onSuccess }),
    /** The endpoint whose file is on its way. */
    downloading: isPending ? variables.endpoint : undefined,
  };
}
