import type { Endpoint, RequestOf, ResponseOf } from "@shelftrail/domain/api/endpoint";
import { pathsChangedBy } from "@shelftrail/domain/api/subjects";
import { useMutation } from "@tanstack/react-query";
import { useRef } from "react";
import { v4 as uuid } from "uuid";
import { errorMessage } from "../services/api/errorMessage";
import { isRefusal } from "../services/api/errors";
import type { RequestParts } from "../services/api/transport";
import { toast } from "../utils/toast";
import { useServices } from "./useServices";

interface Options<E> {
  /** Starts of the paths whose queries it makes stale. By default, what its subject changes. */
  invalidates?: readonly string[];
  /** A toast to show when it worked. */
  success?: string;
  onSuccess?(reply: ResponseOf<E>, request: RequestOf<E>): void;
}

const showFailure = (error: unknown) => toast.error(errorMessage(error));

/** Gives a function that calls a writing endpoint, then has what it made stale fetched again. */
export function useWrite(invalidates?: readonly string[]) {
  const { api, queries } = useServices();
  return async (endpoint: Endpoint, request: RequestParts): Promise<unknown> => {
    const refetch = () => void queries.invalidate(invalidates ?? pathsChangedBy(endpoint));
    try {
      const reply = await api.call(endpoint, request);
      // After the caller has used the reply, so that a screen which it closes asks for nothing more.
      setTimeout(refetch);
      return reply;
    } catch (error) {
      // What the user was looking at is out of date.
      if (isRefusal(error) && error.status === 409) refetch();
      throw error;
    }
  };
}

/**
 * Writes through an endpoint. A create that is sent again, unchanged and before one succeeded,
 * carries the same id. `mutate` shows a failure as a toast unless it is given an `onError`;
 * `mutateAsync` throws it, for a form or a dialog to show.
 */
export function useApiMutation<E extends Endpoint>(endpoint: E, options: Options<E> = {}) {
  const write = useWrite(options.invalidates);
  const ids = useRef<Record<string, string>>({});

  function withOwnId(request: RequestParts): RequestParts {
    if (endpoint.write !== "create") return request;
    const id = (ids.current[JSON.stringify(request)] ??= uuid());
    return { ...request, body: { id, ...(request.body as object) } };
  }

  const mutation = useMutation({
    mutationFn: (request: RequestOf<E> & RequestParts) =>
      write(endpoint, withOwnId(request)) as Promise<ResponseOf<E>>,
    onSuccess(reply, request) {
      ids.current = {};
      if (options.success) toast.success(options.success);
      options.onSuccess?.(reply, request);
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
