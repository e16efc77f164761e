export type TemplatesParams = {
  TemplatesScreen: { q?: string } | undefined;
  TemplateEditorScreen: { templateId?: string; copyOf?: string } | undefined;
};
