export type TemplatesParams = {
  TemplatesScreen: { q?: string } | undefined;
  TemplateEditorScreen:
    { templateId?: string; copyOf?: string; example?: string; brand?: string } | undefined;
};
