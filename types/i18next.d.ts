import "i18next";
import type english from "../locales/en";
import type office from "../locales/en/office";

declare module "i18next" {
  interface CustomTypeOptions {
    defaultNS: "common";
    resources: typeof english & typeof office;
  }
}
