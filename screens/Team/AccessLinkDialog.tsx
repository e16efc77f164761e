import { makeAccessLink } from "@shelftrail/domain/api/membership";
import type { Member } from "@shelftrail/domain/api/users";
import { setStringAsync } from "expo-clipboard";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, Share, View } from "react-native";
import QRCode from "react-native-qrcode-svg";
import { AppText, Button, Dialog, errorMessage, Row, Spinner } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { useApiMutation, useFormat, useSession, useTexts } from "../../hooks";

const QR_PX = 180;

const canShare = () => Platform.OS !== "web" || "share" in navigator;

function Ways({ member, url, expiresAt }: { member: Member; url: string; expiresAt: string }) {
  const t = useTexts("team");
  const format = useFormat();
  const { company } = useSession();
  const [copied, setCopied] = useState(false);
  const { phone, language } = member;
  const message = `${t("link.shared", { company: company.name, phone, lng: language })}\n${url}`;
  const look = { variant: "outlined", compact: true, style: sharedStyles.fill } as const;

  return (
    <>
      <View role="img" aria-label={t("link.qr")} style={sharedStyles.centred}>
        <QRCode value={url} size={QR_PX} />
      </View>
      <AppText variant="caption" selectable centred>
        {url}
      </AppText>
      <Row>
        {canShare() && (
          <Button
            {...look}
            icon="share-variant-outline"
            label={t("link.share")}
            // A browser rejects when its share sheet is dismissed.
            onPress={() => Share.share({ message }).catch(() => {})}
          />
        )}
        <Button
          {...look}
          icon={copied ? "check" : "content-copy"}
          label={t(copied ? "link.copied" : "link.copy")}
          onPress={async () => setCopied(await setStringAsync(url))}
        />
      </Row>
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
