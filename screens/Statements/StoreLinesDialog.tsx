import { useNavigation } from "@react-navigation/native";
import {
  listStatementLines,
  type BrandStatement,
  type StatementLine,
  type StoreTotal,
} from "@shelftrail/domain/api/statements";
import { Awaited, Dialog, ListGroup, ListRow } from "../../components";
import { useApiQuery, useFormat, useTexts } from "../../hooks";
import { listed, useFigures } from "./useFigures";

interface Props {
  statement: BrandStatement;
  store: StoreTotal;
  onClose(): void;
}

export default function StoreLinesDialog({ statement, store, onClose }: Props) {
  const t = useTexts("statements");
  const navigation = useNavigation();
  const format = useFormat();
  const { kinds, count, money, signed } = useFigures(statement);
  const query = useApiQuery(listStatementLines, {
    query: {
      month: statement.month,
      brandId: statement.brandId ?? undefined,
      storeId: store.storeId,
    },
  });

  function titleOf(line: StatementLine) {
    const cents = line.priceCents && line.priceCents * line.count;
    if (line.adjustment)
      return listed(`${kinds[line.kind]} ${signed(line.count, count)}`, signed(cents, money));
    const name = line.kind === "short" ? `${kinds.short} ${count(line.count)}` : kinds[line.kind];
    return listed(name, cents !== null && money(cents), line.reason);
  }

  function open(visitId: string) {
    onClose();
    navigation.navigate("VisitDetailScreen", { visitId });
  }

  return (
    <Dialog title={store.storeName} message={store.storeAddress} onClose={onClose}>
      {query.data ? (
        <ListGroup>
          {query.data.items.map((line, index) => (
            <ListRow
              key={index}
              title={titleOf(line)}
              detail={listed(line.adjustment && t("adjustment"), format.day(line.date), line.task)}
              onPress={line.visitId ? open.bind(null, line.visitId) : undefined}
            />
          ))}
        </ListGroup>
      ) : (
        <Awaited query={query} />
      )}
    </Dialog>
  );
}
