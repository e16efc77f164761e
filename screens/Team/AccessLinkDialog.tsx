import { makeAccessLink } from "@shelftrail/domain/api/membership";
import type { Member } from "@shelftrail/domain/api/users";
import { useEffect, useEffectEvent } from "react";
import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { AppText, Dialog, errorMessage, Spinner } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { useApiMutation, useFormat, useSession, useTexts } from "../../hooks";
import LinkToPassOn from "./LinkToPassOn";

const QR_PX = 180;

function Ways({ member, url, expiresAt }: { member: Member; url: string; expiresAt: string }) {
  const t = useTexts("team");
  const format = useFormat();
  const { company } = useSession();
  const { phone, language } = member;

  return (
    <>
      <View role="img" aria-label={t("link.qr")} style={sharedStyles.centred}>
        <QRCode value={url} size={QR_PX} />
      </View>
      <LinkToPassOn
        url={url}
        message={t("link.shared", { company: company.name, phone, lng: language })}
      />
      <AppText variant="small" muted>
        {t("link.terms", { until: format.dateTime(expiresAt) })}
      </AppText>
    </>
  );
}

/** Makes a link for someone who has no e-mail, and offers the ways to hand it over. */
export default function AccessLinkDialog({ member, onClose }: { member: Member; onClose(): void }) {
  const t = useTexts("team");
  const { mutate, data, error } = useApiMutation(makeAccessLink, { invalidates: ["/audit"] });
  const make = () => mutate({ params: { id: member.id } }, { onError() {} });
  const makeOnOpening = useEffectEvent(make);
  useEffect(() => makeOnOpening(), []);

  return (
    <Dialog
      title={t("link.title", { name: member.name })}
      message={t("link.message", { phone: member.phone })}
      onClose={onClose}
      failure={error ? errorMessage(error) : undefined}
      action={
        error
          ? { label: t("common:retry"), onPress: make }
          : { label: t("common:done"), onPress: onClose }
      }
      secondAction={false}
    >
      {data && <Ways member={member} {...data} />}
      {!data && !error && (
        <View style={[sharedStyles.centred, { height: QR_PX }]}>
          <Spinner />
        </View>
      )}
    </Dialog>
  );
}
