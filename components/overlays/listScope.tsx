import { createContext, use, type PropsWithChildren } from "react";
import { Platform } from "react-native";
import { Portal } from "react-native-paper";

// In a browser, a list in a modal counts as part of any list from which that modal was opened,
// and so does not scroll. Such a modal is drawn beside the outer list instead.

const InList = createContext(false);

export function ListScope({ children }: PropsWithChildren) {
  if (Platform.OS !== "web") return children;
  return (
    <Portal.Host>
      <InList value>{children}</InList>
    </Portal.Host>
  );
}

export function OutsideList({ children }: PropsWithChildren) {
  return use(InList) ? <Portal>{children}</Portal> : children;
}
