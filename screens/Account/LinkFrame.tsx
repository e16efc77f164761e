import { useNavigation } from "@react-navigation/native";
import type { PropsWithChildren } from "react";
import { Platform } from "react-native";
import { Note } from "../../components";
import { APP_SCHEME } from "../../constants/env";
import { useIdentity, useTexts } from "../../hooks";
import GuestFrame from "./GuestFrame";

interface Props extends PropsWithChildren {
  title: string;
  message?: string;
  /** For a link that starts a session, which belongs in the phone app when there is one. */
  signsIn?: { path: string; code: string | undefined };
}

const inPhoneBrowser = () =>
  Platform.OS === "web" && /Android|iPhone|iPad/.test(navigator.userAgent);

/** The page of a mailed link. Mail scanners open links, so only a button on it may spend the code. */
export default function LinkFrame({ signsIn, children, ...page }: Props) {
  const t = useTexts("account");
  const navigation = useNavigation();
  const user = useIdentity()?.user;
  const appLink =
    signsIn?.code && `${APP_SCHEME}${signsIn.path}?code=${encodeURIComponent(signsIn.code)}`;

  return (
    <GuestFrame
      {...page}
      exit={{ label: t(user ? "toApp" : "toSignIn"), onPress: navigation.goBack }}
    >
      {appLink && inPhoneBrowser() ? (
        <Note
          icon="cellphone"
          message={t("link.openAppHint")}
          action={{
            label: t("link.openApp"),
            icon: "open-in-new",
            onPress: () => location.assign(appLink),
          }}
        />
      ) : null}
      {signsIn && user && <Note tone="warning" message={t("link.replaces", { name: user.name })} />}
      {children}
    </GuestFrame>
  );
}
