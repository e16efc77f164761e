import DocumentDetailScreen from "../../screens/Documents/DocumentDetailScreen";
import DocumentEditorScreen from "../../screens/Documents/DocumentEditorScreen";
import DocumentViewerScreen from "../../screens/Documents/DocumentViewerScreen";
import DocumentsScreen from "../../screens/Documents/DocumentsScreen";
import MyDocumentsScreen from "../../screens/Documents/MyDocumentsScreen";
import DocumentsAhead from "../../screens/Documents/DocumentsAhead";
import type { Area } from "../area";

export const documents: Area = {
  screens: [
    {
      name: "MyDocumentsScreen",
      component: MyDocumentsScreen,
      path: "my-documents",
      access: "promoter",
    },
    {
      name: "DocumentViewerScreen",
      component: DocumentViewerScreen,
      path: "read/:documentId",
      access: "member",
      parent: "MyDocumentsScreen",
    },
    { name: "DocumentsScreen", component: DocumentsScreen, path: "documents", access: "office" },
    {
      name: "DocumentEditorScreen",
      component: DocumentEditorScreen,
      path: "documents/edit/:documentId?",
      access: "office",
      parent: "DocumentsScreen",
    },
    {
      name: "DocumentDetailScreen",
      component: DocumentDetailScreen,
      path: "documents/:documentId",
      access: "office",
      parent: "DocumentsScreen",
    },
  ],
  companions: [{ component: DocumentsAhead, access: "promoter" }],
};
