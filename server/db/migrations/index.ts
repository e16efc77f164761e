import accounts from "./001_accounts";
import media from "./002_media";
import addresses from "./003_addresses";
import badges from "./004_badges";
import stores from "./005_stores";
import templates from "./006_templates";
import documents from "./007_documents";
import routes from "./008_routes";
import visits from "./009_visits";
import imports from "./010_imports";
import schedules from "./011_schedules";
import proposals from "./012_proposals";
import reports from "./013_reports";
import versions from "./014_versions";
import access from "./015_access";
import operations from "./016_operations";
import storeIdentity from "./017_store_identity";
import brands from "./018_brands";
import placing from "./019_placing";
import visitRecord from "./020_visit_record";
import contractProposals from "./021_contract_proposals";
import attention from "./022_attention";
import products from "./023_products";
import observations from "./024_observations";
import findings from "./025_findings";
import photoReuse from "./026_photo_reuse";
import months from "./027_months";
import clientLinks from "./028_client_links";
import roads from "./029_roads";
import shelves from "./030_shelves";
import office from "./031_office";
import foundation from "./000_foundation";

/** Applied in the order of their names. A released one never changes: add the next. */
export const MIGRATIONS: Record<string, string> = {
  "000_foundation": foundation,
  "001_accounts": accounts,
  "002_media": media,
  "003_addresses": addresses,
  "004_badges": badges,
  "005_stores": stores,
  "006_templates": templates,
  "007_documents": documents,
  "008_routes": routes,
  "009_visits": visits,
  "010_imports": imports,
  "011_schedules": schedules,
  "012_proposals": proposals,
  "013_reports": reports,
  "014_versions": versions,
  "015_access": access,
  "016_operations": operations,
  "017_store_identity": storeIdentity,
  "018_brands": brands,
  "019_placing": placing,
  "020_visit_record": visitRecord,
  "021_contract_proposals": contractProposals,
  "022_attention": attention,
  "023_products": products,
  "024_observations": observations,
  "025_findings": findings,
  "026_photo_reuse": photoReuse,
  "027_months": months,
  "028_client_links": clientLinks,
  "029_roads": roads,
  "030_shelves": shelves,
  "031_office": office,
};
