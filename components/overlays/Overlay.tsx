import {
  NavigationContainerRefContext,
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext,
} from "@react-navigation/native";
import { Component, createContext, use, useState, type PropsWithChildren } from "react";
import { Portal } from "react-native-paper";
import { useIsShown } from "../../hooks";
import { QuestionsContext } from "../../hooks/useConfirm";
import { useLock } from "../../hooks/useLock";

/** True around what belongs to the lock screen, over which nothing else may show. */
export const OnLockScreen = createContext(false);

/** False behind the lock, and while a browser's Back or a notice has put another screen in front. */
export function useIsInFront() {
  const { locked } = useLock();
  return useIsShown() && locked === use(OnLockScreen);
}

class CrashReporter extends Component<PropsWithChildren<{ onCrash(error: Error): void }>> {
  state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  componentDidCatch(error: Error) {
    this.props.onCrash(error);
  }

  render() {
    return this.state.crashed ? null : this.props.children;
  }
}

/** Draws above the whole app. Paper's portal would leave its screen's contexts and error boundary behind. */
export default function Overlay({ children }: PropsWithChildren) {
  const [crash, setCrash] = useState<Error>();
  if (!useIsInFront()) return null;
  if (crash) throw crash;
  return (
    <Portal>
      <NavigationContainerRefContext value={use(NavigationContainerRefContext)}>
        <NavigationContext value={use(NavigationContext)}>
          <NavigationRouteContext value={use(NavigationRouteContext)}>
            <PreventRemoveContext value={use(PreventRemoveContext)}>
              <QuestionsContext value={use(QuestionsContext)}>
                <CrashReporter onCrash={setCrash}>{children}</CrashReporter>
              </QuestionsContext>
            </PreventRemoveContext>
          </NavigationRouteContext>
        </NavigationContext>
      </NavigationContainerRefContext>
    </Portal>
  );
}
