declare module "exifr/dist/mini.umd.js" {
  export { default } from "exifr";
}
