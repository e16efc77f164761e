export type DocumentsParams = {
  MyDocumentsScreen: undefined;
  DocumentViewerScreen: { documentId: string };
  DocumentsScreen: undefined;
  DocumentEditorScreen: { documentId?: string } | undefined;
  DocumentDetailScreen: { documentId: string; read?: string };
};
