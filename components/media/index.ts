export { default as Avatar } from "./Avatar";
export { default as MediaImage } from "./MediaImage";
export { default as PhotoViewer } from "./PhotoViewer";
export { default as SourceTiles } from "./SourceTiles";
export { default as ThumbnailGrid } from "./ThumbnailGrid";
