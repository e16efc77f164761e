import { Component, type PropsWithChildren } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { EmptyState } from "../components";
import { sharedStyles } from "../constants/styles";
import { useIsShown } from "../hooks";
import { i18n } from "../locales";

class CrashNet extends Component<PropsWithChildren> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        tone="error"
        title={i18n.t("failure.crashTitle")}
        message={i18n.t("failure.crashMessage")}
        action={{ label: i18n.t("retry"), onPress: () => this.setState({ crashed: false }) }}
      />
    );
  }
}

/** Keeps one screen's crash from the rest, and a covered screen from a browser's Tab key. */
export default function ScreenBoundary({ children }: PropsWithChildren) {
  const covered = !useIsShown() && Platform.OS === "web";
  return (
    <View style={[sharedStyles.fill, covered && styles.hidden]}>
      <CrashNet>{children}</CrashNet>
    </View>
  );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
