export type StoresParams = {
  StoresScreen: { q?: string; chain?: string; status?: string; view?: string } | undefined;
  StoreEditorScreen: { storeId?: string } | undefined;
  PinReviewScreen: { storeId?: string } | undefined;
};
