import {
  NavigationContainerRefContext,
  NavigationContext,
  NavigationRouteContext,
  PreventRemoveContext,
} from "@react-navigation/native";
import { createContext, use, type PropsWithChildren } from "react";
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

/** Draws above the whole app. Paper's portal would leave its screen's contexts behind. */
export default function Overlay({ children }: PropsWithChildren) {
  if (!useIsInFront()) return null;
  return (
    <Portal>
      <NavigationContainerRefContext value={use(NavigationContainerRefContext)}>
        <NavigationContext value={use(NavigationContext)}>
          <NavigationRouteContext value={use(NavigationRouteContext)}>
            <PreventRemoveContext value={use(PreventRemoveContext)}>
              <QuestionsContext value={use(QuestionsContext)}>{children}</QuestionsContext>
            </PreventRemoveContext>
          </NavigationRouteContext>
        </NavigationContext>
      </NavigationContainerRefContext>
    </Portal>
  );
}
