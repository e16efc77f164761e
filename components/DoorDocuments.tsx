import { useNavigation } from "@react-navigation/native";
import { useTexts } from "../hooks";
import { useMyDocuments } from "../hooks/useMyDocuments";
import { ListGroup, ListRow } from ".";

/** The signed-in promoter's documents that are needed at the door, if there are any. */
export default function DoorDocuments() {
  const t = useTexts("documents");
  const navigation = useNavigation();
  const documents = useMyDocuments().documents.filter((document) => document.neededAtDoor);
  if (documents.length === 0) return null;
  return (
    <ListGroup title={t("neededAtDoor")}>
      {documents.map(({ id, title, kept }) => (
        <ListRow
          key={id}
          icon={kept ? "file-certificate-outline" : "cloud-download-outline"}
          title={title}
          detail={t(kept ? "kept" : "notKept")}
          onPress={() => navigation.navigate("DocumentViewerScreen", { documentId: id })}
        />
      ))}
    </ListGroup>
  );
}
