import { useNavigation } from "@react-navigation/native";
import { ListGroup, ListRow } from "../../components";
import { useSession, useTexts } from "../../hooks";
import { listed, useFigures } from "./useFigures";
import { usePromoterMonth } from "./usePromoterMonth";

/** A promoter's way to their own statement of a `YYYY-MM`. */
export default function MyMonthRow({ month }: { month: string }) {
  const t = useTexts("statements");
  const navigation = useNavigation();
  const promoterId = useSession().user.id;
  const { data } = usePromoterMonth(promoterId, month);
  const { km, earned } = useFigures(data);
  return (
    <ListGroup>
      <ListRow
        icon="receipt-text-outline"
        title={t("mine")}
        detail={data && listed(km(data.km), earned(data), data.closedAt && t("state.closed"))}
        onPress={() => navigation.navigate("PromoterMonthScreen", { month, promoterId })}
      />
    </ListGroup>
  );
}
