export type TemplatesParams = {
  TemplatesScreen: undefined;
  TemplateEditorScreen: { templateId?: string } | undefined;
};
