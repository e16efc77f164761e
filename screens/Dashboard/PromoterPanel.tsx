import type { Dashboard, RouteProgress } from "@shelftrail/domain/api/dashboard";
import { isOutOfTouch } from "@shelftrail/domain/rules/completion";
import { folded } from "@shelftrail/domain/rules/folded";
import { StyleSheet } from "react-native";
import { Button, Chip, NoMatches, Row, SearchBox } from "../../components";
import { spacing } from "../../constants/theme";
import { useSession, useTexts } from "../../hooks";
import Panel from "./Panel";
import PromoterRow from "./PromoterRow";
import { SHOWN_AT_ONCE, usePromoterView } from "./usePromoterView";

export default function PromoterPanel({
  routes,
  date,
  now,
}: Pick<Dashboard, "routes" | "date" | "now">) {
  const t = useTexts("reports");
  const { timezone } = useSession().company;
  const { search, onlySilent, shown, ...view } = usePromoterView(routes);

  const isSilent = (route: RouteProgress) => isOutOfTouch(route, { date, timezone, now });
  const silent = routes.filter(isSilent);
  const many = routes.length > SHOWN_AT_ONCE;
  const found = many
    ? (onlySilent ? silent : routes).filter(({ promoterName }) =>
        folded(promoterName).includes(folded(search)),
      )
    : routes;

  return (
    <Panel title={t("promoters.title")}>
      {many && (
        <Row wrap style={styles.tools}>
          <SearchBox
            label={t("promoters.search")}
            value={search}
            onChange={view.setSearch}
            style={styles.search}
          />
          <Chip
            label={t("promoters.silentCount", { count: silent.length })}
            selected={onlySilent}
            onPress={view.toggleSilent}
          />
        </Row>
      )}
      {found.length === 0 && <NoMatches />}
      {found.slice(0, shown).map((route) => (
        <PromoterRow
          key={route.routeId}
          route={route}
          date={date}
          silent={isSilent(route)}
          open={view.isOpen(route.routeId)}
          onToggle={() => view.toggleOpen(route.routeId)}
        />
      ))}
      {found.length > shown && (
        <Button variant="text" compact label={t("common:list.more")} onPress={view.showMore} />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  tools: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  search: { flexBasis: 200, flexGrow: 1 },
});
