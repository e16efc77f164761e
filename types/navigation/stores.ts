export type StoresParams = {
  StoresScreen: undefined;
  StoreEditorScreen: { storeId?: string } | undefined;
  PinReviewScreen: undefined;
};
