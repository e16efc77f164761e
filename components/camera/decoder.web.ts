import { Asset } from "expo-asset";
import decoder from "zxing-wasm/reader/zxing_reader.wasm";

const overrides = { locateFile: () => Asset.fromModule(decoder).uri };

/** Points the camera's decoder at our own copy, which it would otherwise fetch from a public CDN. */
export async function prepareDecoder() {
  const { prepareZXingModule } = await import("barcode-detector");
  await prepareZXingModule({ overrides, fireImmediately: true });
}
