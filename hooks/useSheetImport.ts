import {
  getImport,
  IMPORT_CALLS,
  type ImportKind,
  type SheetChoices,
} from "@shelftrail/domain/api/imports";
import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import type { LocalFile } from "../services/api/client";
import { errorMessage } from "../services/api/errorMessage";
import { isRefusal } from "../services/api/errors";
import { useApiQuery } from "./useApiQuery";
import { useServices } from "./useServices";

const FOLLOW_EVERY_MS = 600;

interface Options {
  dryRun: boolean;
  /** A long import that was sent before the page was reloaded. */
  resumedId?: string;
  onQueued?(importId: string): void;
}

/** Uploads a sheet and, if the server takes its time over it, follows it to the end. */
export function useSheetImport(kind: ImportKind, { dryRun, resumedId, onQueued }: Options) {
  const { api } = useServices();
  const [sent, setSent] = useState(0);
  const upload = useMutation({
    mutationFn: ({ file, mapping, answers, ...fields }: SheetChoices & { file: LocalFile }) =>
      api.upload(
        IMPORT_CALLS[kind],
        file,
        {
          ...fields,
          mapping: mapping && JSON.stringify(mapping),
          answers: answers && JSON.stringify(answers),
        },
        { query: { dryRun }, onProgress: setSent },
      ),
    onMutate: () => setSent(0),
    onSuccess: ({ id }) => id && onQueued?.(id),
  });

  const id = upload.isIdle ? resumedId : upload.data?.id;
  const followed = useApiQuery(
    getImport,
    { params: { id: id ?? "" } },
    {
      enabled: id !== undefined,
      refetchInterval: ({ state }) =>
        (state.data?.status ?? "running") === "running" &&
        !isRefusal(state.error) &&
        FOLLOW_EVERY_MS,
    },
  );
  const latest = followed.data ?? upload.data;
  // A lost connection is no failure here: the import goes on, and so does the asking.
  const error = upload.error ?? (isRefusal(followed.error) ? followed.error : null);

  return {
    start: upload.mutate,
    reset: upload.reset,
    busy:
      upload.isPending ||
      (id !== undefined && !error && (latest?.status ?? "running") === "running"),
    /** The share of the file that has left, while it is leaving. */
    sending: upload.isPending && sent < 1 ? sent : undefined,
    /** Known only for a long import. */
    progress: id === undefined ? undefined : latest?.progress,
    /** The progress shown may be behind. */
    unreachable: followed.failureCount > 0 || followed.errorUpdatedAt > followed.dataUpdatedAt,
    report: latest?.status === "done" ? latest : undefined,
    error,
    failure: error ? errorMessage(error) : latest?.error?.message,
  };
}

export type SheetImport = ReturnType<typeof useSheetImport>;
