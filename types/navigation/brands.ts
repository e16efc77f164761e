export type BrandPageParams = {
  /** `own` for what belongs to the company itself. */
  brandId: string;
  tab?: string;
  /** Coverage is shown for the week, or else the month, that holds this day. */
  date?: string;
  by?: string;
  chain?: string;
  q?: string;
};

export type FindingParams = {
  view?: string;
  from?: string;
  to?: string;
  brand?: string;
  chain?: string;
  productId?: string;
};

export type BrandsParams = {
  BrandsScreen: undefined;
  BrandScreen: BrandPageParams;
  FindingsScreen: FindingParams | undefined;
};
