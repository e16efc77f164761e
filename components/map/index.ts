export { routeColor } from "../../constants/mapTheme";
export { default as TrailMap } from "./TrailMap";
