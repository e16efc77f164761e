import type { PropsWithChildren } from "react";
import { AppText, Column } from "../../components";
import { sharedStyles } from "../../constants/styles";
import type { NamedStore } from "./storeNames";

/** A chain's stores may share one name, so the address always goes with it. Children follow below. */
export default function StoreWords({ name, address, children }: PropsWithChildren<NamedStore>) {
  return (
    <Column gap={2} style={sharedStyles.shrink}>
      <AppText variant="small" bold numberOfLines={2}>
        {name}
      </AppText>
      {address ? (
        <AppText variant="caption" muted numberOfLines={2}>
          {address}
        </AppText>
      ) : null}
      {children}
    </Column>
  );
}
