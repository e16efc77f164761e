import { useNavigation } from "@react-navigation/native";
import { notFound } from "@shelftrail/domain/api/problems";
import type { FetchStatus } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useIsOnline, useServices, useTexts } from "../../hooks";
import { errorMessage } from "../../services/api/errorMessage";
import { isRefusal } from "../../services/api/errors";
import EmptyState from "./EmptyState";
import Note from "./Note";
import Skeleton from "./Skeleton";

export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  fetchStatus: FetchStatus;
  refetch(): unknown;
}

interface Props<Data> {
  query: QueryState<Data>;
  /** `SkeletonBlock`s in the shape of the content. */
  skeleton?: ReactNode;
}

/** A screen's queries fail together, and its filters and counts have no button of their own. */
function useRetry(query: QueryState<unknown>) {
  const { queries } = useServices();
  return () => Promise.all([query.refetch(), queries.retryFailed()]);
}

function Gone({ message }: { message: string }) {
  const t = useTexts("common");
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="file-question-outline"
      tone="neutral"
      title={t("failure.goneTitle")}
      message={message}
      action={
        navigation.canGoBack() && {
          label: t("back"),
          icon: "arrow-left",
          onPress: navigation.goBack,
        }
      }
    />
  );
}

/** What stands in for data that has not come: a skeleton, or why not. */
export function Awaited({ query, skeleton }: Props<unknown>) {
  const t = useTexts("common");
  const retry = useRetry(query);
  if (!useIsOnline()) {
    return (
      <EmptyState
        icon="cloud-off-outline"
        tone="neutral"
        title={t("failure.offlineTitle")}
        message={t("failure.offlineMessage")}
      />
    );
  }
  if (!query.error || query.fetchStatus === "fetching") return <Skeleton>{skeleton}</Skeleton>;
  if (isRefusal(query.error, notFound)) return <Gone message={query.error.message} />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="error"
      title={t("failure.loadTitle")}
      message={errorMessage(query.error)}
      action={{ label: t("retry"), icon: "refresh", onPress: retry }}
    />
  );
}

/** Says that the data on screen is the last that could be had. Offline, the strip says so already. */
export function StaleNote({ query }: Props<unknown>) {
  const t = useTexts("common");
  const retry = useRetry(query);
  if (!useIsOnline() || !query.error || query.data === undefined) return null;
  const action = { label: t("retry"), onPress: retry, busy: query.fetchStatus === "fetching" };
  return <Note tone="waiting" message={t("failure.stale")} action={action} />;
}

/** Shows a query's data whenever there is any, even after a failed refetch. */
export default function QueryView<Data>({
  children,
  ...props
}: Props<Data> & { children(data: Data): ReactNode }) {
  const { data } = props.query;
  if (data === undefined) return <Awaited {...props} />;
  return (
    <>
      <StaleNote query={props.query} />
      {children(data)}
    </>
  );
}
