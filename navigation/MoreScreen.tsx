import { ListGroup, ListRow, Screen } from "../components";
import { useSession, useTexts } from "../hooks";
import { openPlace } from "./navigationRef";
import { tabsFor, type Section } from "./sections";
import { useSections } from "./useSections";

/** The sections that have no tab of their own on a phone. */
export default function MoreScreen() {
  const t = useTexts("common");
  const { user, company } = useSession();
  const { sections, account } = useSections();
  const tabs = tabsFor(user.role);
  const others = sections.filter(({ name }) => !tabs.some((tab) => tab.name === name));
  const rowOf = ({ name, label, icon }: Section) => (
    <ListRow
      key={name}
      icon={icon}
      title={t(`sections.${label}`)}
      onPress={() => openPlace({ name })}
    />
  );
  return (
    <Screen title={t("sections.more")} subtitle={company.name} narrow>
      {others
        .filter(({ pages }) => pages.length > 0)
        .map(({ label, pages }) => (
          <ListGroup key={label} title={t(`sections.${label}`)}>
            {pages.map((page) => (
              <ListRow
                key={page.name}
                icon={page.icon}
                title={t(`pages.${page.label}`)}
                onPress={() => openPlace(page)}
              />
            ))}
          </ListGroup>
        ))}
      <ListGroup title={t("frame.manage")}>
        {others.filter(({ pages }) => pages.length === 0).map(rowOf)}
      </ListGroup>
      <ListGroup title={t("frame.account")}>{account.map(rowOf)}</ListGroup>
    </Screen>
  );
}
