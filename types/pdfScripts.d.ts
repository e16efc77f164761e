declare module "*.min.mjs" {
  const asset: number;
  export default asset;
}
