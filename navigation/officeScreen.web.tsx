import { lazy, type ComponentType } from "react";
import { EmptyState } from "../components";
import { i18n } from "../locales";

type Name = keyof typeof import("./officeScreens");

/** A reload also helps when the server has had a new release since this page was opened. */
const NotLoaded = () => (
  <EmptyState
    icon="alert-circle-outline"
    tone="error"
    title={i18n.t("failure.loadTitle")}
    message={i18n.t("failure.network")}
    action={{ label: i18n.t("retry"), icon: "refresh", onPress: () => location.reload() }}
  />
);

export const officeScreen = (name: Name): ComponentType =>
  lazy<ComponentType>(() =>
    import("./officeScreens").then(
      (screens) => ({ default: screens[name] as ComponentType }),
      () => ({ default: NotLoaded }),
    ),
  );
