import {
  createClientLink,
  listClientLinks,
  revokeClientLink,
  type ClientLink,
} from "@shelftrail/domain/api/clientLinks";
import { Linking } from "react-native";
import { AppText, Awaited, Button, Card, Dialog, errorMessage, Row } from "../../components";
import { sharedStyles } from "../../constants/styles";
import { spacing } from "../../constants/theme";
import { useApiMutation, useApiQuery, useConfirm, useFormat, useTexts } from "../../hooks";
import LinkToPassOn from "../Team/LinkToPassOn";

interface Props {
  brand: { id: string; name: string };
  onClose(): void;
}

function LinkCard({
  brandId,
  link: { id, url, createdAt },
}: {
  brandId: string;
  link: ClientLink;
}) {
  const t = useTexts("statements");
  const format = useFormat();
  const confirm = useConfirm();
  const revoke = useApiMutation(revokeClientLink, { success: t("link.revoked") });
  const look = { variant: "text", compact: true, style: sharedStyles.fill } as const;

  async function askToRevoke() {
    const question = { title: t("link.revokeTitle"), message: t("link.revokeMessage") };
    if (await confirm({ ...question, confirmLabel: t("link.revoke"), danger: true }))
      revoke.mutate({ params: { id: brandId, linkId: id } });
  }

  return (
    <Card gap={spacing.sm}>
      <AppText variant="small" muted centred>
        {t("link.made", { day: format.day(format.dayOf(createdAt), "dated") })}
      </AppText>
      {url ? <LinkToPassOn url={url} /> : <AppText variant="small">{t("link.unknown")}</AppText>}
      <Row>
        {url && (
          <Button
            {...look}
            icon="open-in-new"
            label={t("link.open")}
            onPress={() => Linking.openURL(url)}
          />
        )}
        <Button
          {...look}
          danger
          label={t("link.revoke")}
          busy={revoke.isPending}
          onPress={askToRevoke}
        />
      </Row>
    </Card>
  );
}

export default function ClientLinkDialog({ brand: { id, name }, onClose }: Props) {
  const t = useTexts("statements");
  const query = useApiQuery(listClientLinks, { params: { id } });
  const make = useApiMutation(createClientLink);
  const links = query.data?.items;

  return (
    <Dialog
      title={t("link.title", { name })}
      message={t("link.message")}
      onClose={onClose}
      failure={make.error ? errorMessage(make.error) : undefined}
      action={
        links?.length === 0 && {
          label: t("link.make"),
          busy: make.isPending || query.isFetching,
          onPress: () => make.mutate({ params: { id } }, { onError() {} }),
        }
      }
    >
      {links?.map((link) => <LinkCard key={link.id} brandId={id} link={link} />) ?? (
        <Awaited query={query} />
      )}
      <AppText variant="small" muted>
        {t("link.never")}
      </AppText>
    </Dialog>
  );
}
