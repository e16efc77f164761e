import { getFocusedRouteNameFromRoute, type NavigationState } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { sharedStyles } from "../constants/styles";
import { useIdentity, useIsWide } from "../hooks";
import { navigationRef, openPlace } from "./navigationRef";
import { parentOf, screenNamed } from "./addresses";
import { holds, homeOf, tabsFor } from "./sections";
import { PageTabs } from "./PageTabs";
import { SideRail } from "./SideRail";
import TopBar from "./TopBar";

const goBack = () =>
  navigationRef.canGoBack() ? navigationRef.goBack() : openPlace({ name: "MoreScreen" });

/** What stays in place around the screens: the top bar, and at a desk the side rail. */
export default function AppFrame({
  state,
  children,
}: PropsWithChildren<{ state: NavigationState }>) {
  const role = useIdentity()?.user.role;
  const wide = useIsWide();
  const top = state.routes[state.index];
  const framed = role && screenNamed(top.name)?.access !== "public";

  const sections = state.routes.findLast(({ name }) => name === "Sections");
  const section = (sections && getFocusedRouteNameFromRoute(sections)) ?? homeOf(role ?? null);
  const underMore = framed && !wide && !tabsFor(role).some((tab) => holds(tab, section));

  return (
    <View style={styles.frame}>
      {framed && wide && <SideRail shown={[parentOf(top) ?? top.name, section]} />}
      <View style={styles.page}>
        {framed && <TopBar onBack={state.index > 0 || underMore ? goBack : undefined} />}
        <View role="main" style={sharedStyles.fill}>
          {framed && top.name === "Sections" && <PageTabs shown={section} />}
          {children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: "row" },
  page: { flex: 1, overflow: "hidden" },
});
