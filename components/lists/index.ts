export { default as DataList } from "./DataList";
export { default as PagedList } from "./PagedList";
export { Table, type TableColumn } from "./TableRow";
