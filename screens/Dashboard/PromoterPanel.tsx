import type { PromoterDay } from "@shelftrail/domain/api/dashboard";
import { folded } from "@shelftrail/domain/rules/folded";
import { StyleSheet } from "react-native";
import { Button, Chip, NoMatches, SearchBox } from "../../components";
import { spacing } from "../../constants/theme";
import { useTexts } from "../../hooks";
import Panel from "./Panel";
import PromoterRow from "./PromoterRow";
import type { Watching } from "./Remedies";
import { SHOWN_AT_ONCE, usePromoterView } from "./usePromoterView";

export default function PromoterPanel({ days, ...watching }: Watching & { days: PromoterDay[] }) {
  const t = useTexts("reports");
  const { search, only, shown, ...view } = usePromoterView(days);
  const found = days.filter(
    (day) => only?.of(day) !== 0 && (!search || folded(day.promoterName).includes(folded(search))),
  );

  return (
    <Panel
      title={t("promoters.title")}
      trailing={
        only && (
          <Chip selected label={t(`count.${only.key}`)} onPress={() => view.toggleOnly(only.key)} />
        )
      }
    >
      {(days.length > SHOWN_AT_ONCE || search !== "") && (
        <SearchBox
          label={t("promoters.search")}
          value={search}
          onChange={view.setSearch}
          style={styles.search}
        />
      )}
      {found.length === 0 && <NoMatches />}
      {found.slice(0, shown).map((day) => (
        <PromoterRow
          key={day.promoterId}
          {...watching}
          day={day}
          open={view.isOpen(day.promoterId)}
          onToggle={() => view.toggleOpen(day.promoterId)}
        />
      ))}
      {found.length > shown && (
        <Button variant="text" compact label={t("common:list.more")} onPress={view.showMore} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.md, marginVertical: spacing.sm },
});
