export { errorMessage } from "../services/api/errorMessage";
export type { Action, IconName, Option } from "../types/ui";
export { toast } from "../utils/toast";

export { default as AppText } from "./basics/AppText";
export { default as Button } from "./basics/Button";
export { default as CountBadge } from "./basics/CountBadge";
export { default as Icon } from "./basics/Icon";
export { default as IconButton } from "./basics/IconButton";
export { default as IconDisc } from "./basics/IconDisc";
export { default as LineIcon } from "./basics/LineIcon";
export { default as Logo } from "./basics/Logo";
export { default as Pill, ExceptionPill, RoutePill, UserPill, VisitPill } from "./basics/Pill";
export { default as Spinner } from "./basics/Spinner";
export { default as Touchable } from "./basics/Touchable";

export { default as EmptyState, NoMatches } from "./feedback/EmptyState";
export { default as Meter } from "./feedback/Meter";
export { default as Note } from "./feedback/Note";
export { default as QueryView, Awaited } from "./feedback/QueryView";
export { default as Skeleton, SkeletonBlock } from "./feedback/Skeleton";

export { default as Chip } from "./fields/Chip";
export { ChipsField, RadioField, SegmentedField } from "./fields/ChoiceFields";
export { default as DateField } from "./fields/DateField";
export { default as DateStepper } from "./fields/DateStepper";
export { default as FieldFrame } from "./fields/FieldFrame";
export { default as NumberField } from "./fields/NumberField";
export { default as PasswordField } from "./fields/PasswordField";
export { default as PickerField } from "./fields/PickerField";
export { default as SearchBox } from "./fields/SearchBox";
export { default as SelectField } from "./fields/SelectField";
export { default as TextField } from "./fields/TextField";
export { default as TimeField } from "./fields/TimeField";
export { default as TimeZoneField } from "./fields/TimeZoneField";
export { CheckboxField, SwitchField } from "./fields/ToggleFields";

export { default as Screen } from "./frame/Screen";
export { default as ScrollArea } from "./frame/ScrollArea";
export { default as SplitView } from "./frame/SplitView";

export { default as Card } from "./layout/Card";
export { default as ContextCard } from "./layout/ContextCard";
export { Column, Row, Words } from "./layout/Flow";
export { default as ListRow, ListGroup } from "./layout/ListRow";
export { default as SectionTitle } from "./layout/SectionTitle";
export { default as StatTile } from "./layout/StatTile";
export { default as TwoColumnCard } from "./layout/TwoColumnCard";

export { default as DataList } from "./lists/DataList";
export { default as PagedList } from "./lists/PagedList";
export { Table, type TableColumn } from "./lists/TableRow";

export { default as Avatar } from "./media/Avatar";
export { default as MediaImage } from "./media/MediaImage";
export { default as PhotoViewer } from "./media/PhotoViewer";
export { default as SourceTiles } from "./media/SourceTiles";
export { default as ThumbnailGrid } from "./media/ThumbnailGrid";

export { default as ActionMenu } from "./overlays/ActionMenu";
export { default as Dialog } from "./overlays/Dialog";
export { default as ResultDialog } from "./overlays/ResultDialog";
