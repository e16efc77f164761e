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

// A default export that is passed on runs with this file. A named one waits until it is used.
export {
  Chip,
  ChipsField,
  RadioField,
  SegmentedField,
  DateField,
  DateStepper,
  FieldFrame,
  NumberField,
  PasswordField,
  PickerField,
  SearchBox,
  SelectField,
  TextField,
  TimeField,
  TimeZoneField,
  CheckboxField,
  SwitchField,
} from "./fields";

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

export { DataList, PagedList, Table, type TableColumn } from "./lists";

export { Avatar, MediaImage, PhotoViewer, SourceTiles, ThumbnailGrid } from "./media";

export { default as ActionMenu } from "./overlays/ActionMenu";
export { Dialog } from "./overlays/Dialog";
export { default as ResultDialog } from "./overlays/ResultDialog";
