import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { memo, useState, type ReactNode } from "react";
import { APP_NAME } from "../constants/env";
import { navigationTheme } from "../constants/libraryThemes";
import { useAppSelector, useIdentity, useServices, useSession } from "../hooks";
import { DeactivatedScreen } from "../screens/Account/DeactivatedScreen";
import type { SessionEnd } from "../services/session/sessionService";
import AppFrame from "./AppFrame";
import { Companions } from "./Companions";
import { keepTrail, linkingFor, pathOfState, stateAheadOfAddress, stateOf } from "./links";
import { navigationRef, redirectToSection } from "./navigationRef";
import { screenNamed, screensFor, type Viewer } from "./addresses";
import ScreenBoundary from "./ScreenBoundary";
import { screenOf } from "./screens";
import { homeOf, isKeptSection } from "./sections";
import TabBar from "./TabBar";

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const NO_HEADER = { headerShown: false };
const withBoundary = ({ children }: { children: ReactNode }) => (
  <ScreenBoundary>{children}</ScreenBoundary>
);

function Sections() {
  const { role } = useSession().user;
  return (
    <Tabs.Navigator
      initialRouteName={homeOf(role)}
      backBehavior="fullHistory"
      screenOptions={NO_HEADER}
      screenLayout={withBoundary}
      tabBar={(bar) => <TabBar {...bar} />}
    >
      {screensFor(role)
        .filter(({ name }) => isKeptSection(name))
        .map(({ name }) => (
          <Tabs.Screen key={name} name={name} getComponent={() => screenOf(name)} />
        ))}
    </Tabs.Navigator>
  );
}

const Screens = memo(function Screens({ viewer }: { viewer: Viewer }) {
  return (
    <Stack.Navigator
      initialRouteName={viewer ? "Sections" : homeOf(viewer)}
      screenOptions={NO_HEADER}
      screenLayout={withBoundary}
      layout={({ state, children }) => <AppFrame state={state}>{children}</AppFrame>}
    >
      {viewer && <Stack.Screen name="Sections" component={Sections} />}
      {screensFor(viewer)
        .filter(({ name }) => !isKeptSection(name))
        .map(({ name }) => (
          <Stack.Screen key={name} name={name} getComponent={() => screenOf(name)} />
        ))}
    </Stack.Navigator>
  );
});

/** The path that the previous viewer leaves to the next: a link's target, or an interrupted screen. */
function pathLeftBehind(lastEnd: SessionEnd | null) {
  const state = navigationRef.getRootState();
  const signIn = state?.routes.find(({ name }) => name === "SignInScreen");
  if (signIn) return pathOfState({ routes: [{ name: signIn.name, params: signIn.params }] });
  const spentLink = screenNamed(navigationRef.getCurrentRoute()?.name)?.access === "public";
  return lastEnd === "signedOut" || (spentLink && !lastEnd) ? "/" : pathOfState(state);
}

function ViewerNavigator({ viewer }: { viewer: Viewer }) {
  const lastEnd = useAppSelector((state) => state.session.lastEnd);
  const { launchLink } = useServices();
  const [ready, setReady] = useState(false);
  const [start] = useState(() => ({
    // By default a link is dropped if the phone takes over 150 ms to give it.
    linking: { ...linkingFor(viewer), getInitialURL: launchLink },
    initialState: navigationRef.isReady()
      ? stateOf(pathLeftBehind(lastEnd), viewer)
      : stateAheadOfAddress(viewer),
  }));

  return (
    <NavigationContainer
      {...start}
      ref={navigationRef}
      theme={navigationTheme}
      onReady={() => {
        keepTrail(navigationRef.getRootState());
        setReady(true);
      }}
      onStateChange={keepTrail}
      onUnhandledAction={redirectToSection}
      documentTitle={{
        formatter: (options) => (options?.title ? `${options.title} · ${APP_NAME}` : APP_NAME),
      }}
    >
      <Screens viewer={viewer} />
      {ready && viewer && <Companions inField={viewer === "promoter"} />}
    </NavigationContainer>
  );
}

/** Holds only the screens that the signed-in role may open, and starts afresh when that changes. */
export default function RootNavigator() {
  const user = useIdentity()?.user;
  const era = useAppSelector((state) => state.session.era);
  if (user?.status === "inactive") return <DeactivatedScreen />;
  return <ViewerNavigator key={`${era} ${user?.id} ${user?.role}`} viewer={user?.role ?? null} />;
}
