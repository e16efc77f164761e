export type StatementsParams = {
  MonthScreen: { month?: string; tab?: string } | undefined;
  /** `brandId` is "own" for the company's own contract lines. */
  BrandMonthScreen: { month: string; brandId: string };
  PromoterMonthScreen: { month: string; promoterId: string };
};
