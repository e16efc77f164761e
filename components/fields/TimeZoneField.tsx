import { useState } from "react";
import { FlatList } from "react-native";
import { useLanguage, useTexts } from "../../hooks";
import { findZones, zoneLabel } from "../../utils/timeZones";
import Icon from "../basics/Icon";
import { NoMatches } from "../feedback/EmptyState";
import { SCROLL_HABITS } from "../frame/ScrollArea";
import ListRow from "../layout/ListRow";
import { Dialog } from "../overlays/Dialog";
import { bindable, type FieldState } from "./Bound";
import type { FieldLook } from "./FieldFrame";
import PickerField from "./PickerField";
import SearchBox from "./SearchBox";

function TimeZoneBox({ value, onChange, ...look }: FieldLook & FieldState<string>) {
  const t = useTexts("common");
  const language = useLanguage();
  const [search, setSearch] = useState<string>();
  const close = () => setSearch(undefined);

  return (
    <PickerField
      {...look}
      icon="earth"
      text={value && zoneLabel(value)}
      onPress={() => setSearch("")}
    >
      {search !== undefined && (
        <Dialog tall title={look.label} onClose={close}>
          <SearchBox
            autoFocus
            label={t("fields.searchZones")}
            value={search}
            onChange={setSearch}
          />
          <FlatList
            {...SCROLL_HABITS}
            data={findZones(search, language, value)}
            keyExtractor={({ name }) => name}
            initialNumToRender={14}
            ListEmptyComponent={NoMatches}
            renderItem={({ item: { name, places } }) => (
              <ListRow
                title={zoneLabel(name)}
                detail={places}
                trailing={name === value && <Icon name="check" tone="info" />}
                onPress={() => {
                  close();
                  onChange(name);
                }}
              />
            )}
          />
        </Dialog>
      )}
    </PickerField>
  );
}

export default bindable<string, FieldLook>(TimeZoneBox);
