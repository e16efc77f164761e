import { useEffect, useState, type ComponentType } from "react";
import { StyleSheet, View } from "react-native";
import { EmptyState, Skeleton } from "../components";
import { spacing } from "../constants/theme";
import { useTexts } from "../hooks";

type Screens = typeof import("./officeScreens");

let loaded: Screens | undefined;

// Not Suspense: on a slow processor, its retry never gets past an animated skeleton.
export const officeScreen = (name: keyof Screens): ComponentType =>
  function OfficeScreen(props: object) {
    const t = useTexts("common");
    const [screens, setScreens] = useState(loaded);
    const [failed, setFailed] = useState(false);
    useEffect(() => {
      import("./officeScreens").then(
        (fetched) => setScreens((loaded ??= fetched)),
        () => setFailed(true),
      );
    }, []);

    if (screens) {
      const Screen = screens[name] as ComponentType;
      return <Screen {...props} />;
    }
    if (!failed) {
      return (
        <View style={styles.waiting}>
          <Skeleton />
        </View>
      );
    }
    // A reload also helps when the server has had a new release since this page was opened.
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={t("failure.loadTitle")}
        message={t("failure.network")}
        action={{ label: t("retry"), icon: "refresh", onPress: () => location.reload() }}
      />
    );
  };

const styles = StyleSheet.create({ waiting: { padding: spacing.lg } });
