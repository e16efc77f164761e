import { useNavigation, CommonActions } from "@react-navigation/native";
import { ListGroup, ListRow, Screen } from "../components";
import { useSession, useTexts } from "../hooks";
import { sectionGroupsFor, tabsFor } from "./sections";

/** The sections that have no tab of their own on a phone. */
export default function MoreScreen() {
  const t = useTexts("common");
  const navigation = useNavigation();
  const { user, company } = useSession();
  return (
    <Screen title={t("sections.more")} subtitle={company.name} narrow>
      {sectionGroupsFor(user.role, tabsFor(user.role)).map(({ group, sections }) => (
        <ListGroup key={group} title={t(`sectionGroups.${group}`)}>
          {sections.map(({ name, label, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`sections.${label}`)}
              onPress={() => navigation.dispatch(CommonActions.navigate(name))}
            />
          ))}
        </ListGroup>
      ))}
    </Screen>
  );
}
