import { listDocumentReaders, type DocumentReader } from "@shelftrail/domain/api/documents";
import type { ReactNode } from "react";
import {
  AppText,
  Avatar,
  ContextCard,
  PagedList,
  Pill,
  Row,
  SegmentedField,
} from "../../components";
import { sharedStyles } from "../../constants/styles";
import { useFormat, usePagedQuery, useServices, useTexts } from "../../hooks";

interface Props {
  documentId: string;
  /** Only those who have, or have not, read it. */
  read: boolean | undefined;
  onFilter(read: boolean | undefined): void;
  header: ReactNode;
}

export default function Readers({ documentId, read, onFilter, header }: Props) {
  const t = useTexts("documents");
  const format = useFormat();
  const { queries } = useServices();
  const query = usePagedQuery(listDocumentReaders, { params: { id: documentId }, query: { read } });
  const avatar = ({ name, photoUrl }: DocumentReader) => (
    <Avatar name={name} url={photoUrl} size={36} />
  );
  const status = ({ readAt }: DocumentReader) =>
    readAt ? (
      <Pill tone="success" label={t("detail.read")} />
    ) : (
      <Pill soft tone="waiting" label={t("detail.notRead")} />
    );
  const time = ({ readAt }: DocumentReader) => readAt && format.dateTime(readAt);

  return (
    <PagedList
      query={query}
      keyOf={(reader) => reader.userId}
      onRefresh={() => queries.invalidate(["/documents"])}
      header={
        <>
          {header}
          <SegmentedField
            hideLabel
            label={t("detail.readers")}
            value={read ?? "all"}
            onChange={(value) => onFilter(typeof value === "boolean" ? value : undefined)}
            options={[
              { value: "all", label: t("everyone") },
              { value: true, label: t("detail.haveRead") },
              { value: false, label: t("detail.haveNotRead") },
            ]}
            style={{ maxWidth: 420 }}
          />
        </>
      }
      renderCard={(reader) => (
        <ContextCard
          title={reader.name}
          note={time(reader)}
          leading={avatar(reader)}
          trailing={status(reader)}
        />
      )}
      columns={[
        {
          title: t("common:role.promoter"),
          flex: 2,
          render: (reader) => (
            <Row>
              {avatar(reader)}
              <AppText variant="small" bold style={sharedStyles.shrink}>
                {reader.name}
              </AppText>
            </Row>
          ),
        },
        { title: t("detail.firstOpened"), flex: 1, render: (reader) => time(reader) ?? "–" },
        { title: t("detail.status"), width: 120, render: status },
      ]}
      empty={{
        icon: "account-multiple-outline",
        tone: "neutral",
        title: t(
          read === undefined ? "detail.nobody" : read ? "detail.nobodyRead" : "detail.allRead",
        ),
      }}
    />
  );
}
