import { useTexts } from "../../hooks";
import Button from "../basics/Button";
import type { QueryState } from "../feedback/QueryView";
import DataList, { type DataListProps } from "./DataList";

interface PagedQuery<Item> extends QueryState<unknown> {
  items: Item[];
  hasNextPage: boolean;
  isPlaceholderData: boolean;
  fetchNextPage(): unknown;
}

interface Props<Item> extends Omit<
  DataListProps<Item>,
  "items" | "query" | "footer" | "onEndReached"
> {
  /** From `usePagedQuery`. */
  query: PagedQuery<Item>;
}

/** A `DataList` that loads its next page as its end comes near. */
export default function PagedList<Item>({ query, ...list }: Props<Item>) {
  const t = useTexts("common");
  const busy = query.fetchStatus === "fetching";
  const loadMore = () => query.hasNextPage && !busy && query.fetchNextPage();
  // That the last filter found nothing says nothing about this one.
  const unknown = query.isPlaceholderData && query.items.length === 0;

  return (
    <DataList
      {...list}
      query={unknown ? { ...query, data: undefined } : query}
      items={query.items}
      onEndReached={loadMore}
      footer={
        query.hasNextPage && (
          <Button variant="text" label={t("list.more")} busy={busy} onPress={loadMore} />
        )
      }
    />
  );
}
