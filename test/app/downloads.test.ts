import { afterEach, expect, jest, test } from "@jest/globals";
import { exportPhotoBook } from "@shelftrail/domain/api/exports";
import { downloadMedia } from "@shelftrail/domain/api/media";
import { accountInactive } from "@shelftrail/domain/api/problems";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { createServices } from "../../services";
import { deviceFiles } from "../../services/fileService";
import { fileShelf } from "../../services/keptFiles/fileShelf";
import { fakeDevice } from "./support/fakeDevice";
import { fakeServer } from "./support/fakeServer";

jest.mock("expo-sharing");

const LETTER = "/media/00000000-0000-4000-8000-0000000000d1";

async function servicesOf(id, reply) {
  const { adapter } = fakeServer([[downloadMedia, reply]], () => true);
  const services = createServices({
    ...fakeDevice(),
    apiUrl: "https://api.agency.test",
    adapter,
    fileShelf,
  });
  await services.session.begin({ accessToken: "access", user: { id }, company: {} });
  return services;
}

const keptFilesOf = async (id, reply) => (await servicesOf(id, reply)).keptFiles;

const breakOff = () =>
  jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, file) => {
    file.write("half of a longer file");
    throw new Error("Unable to download a file");
  });

afterEach(() => void jest.restoreAllMocks());

test("a file goes straight to disk with its user's token, and reports its progress", async () => {
  const stream = jest.spyOn(File, "downloadFileAsync");
  const onProgress = jest.fn();
  const files = await keptFilesOf("ana", () => Promise.reject(accountInactive()));
  await files.keep({ url: LETTER, name: "letter.pdf" }, onProgress);
  expect(stream.mock.calls).toMatchObject([
    [`https://api.agency.test${LETTER}`, {}, { headers: { Authorization: "Bearer access" } }],
  ]);
  expect(onProgress).toHaveBeenLastCalledWith(1);
  expect(await files.names()).toEqual(["letter.pdf"]);
});

test("a stream that breaks off is fetched again whole", async () => {
  breakOff();
  const files = await keptFilesOf("bia", Uint8Array.from(Buffer.from("whole")).buffer);
  expect(await new File(await files.keep({ url: LETTER })).text()).toBe("whole");
});

test("a refused file gives the server's reason and leaves nothing behind", async () => {
  breakOff();
  const files = await keptFilesOf("caio", () => Promise.reject(accountInactive()));
  await expect(files.keep({ url: LETTER })).rejects.toMatchObject({ code: accountInactive.code });
  expect(await files.names()).toEqual([]);
});

test("an export goes straight to disk, in its reader's language, and then to the share sheet", async () => {
  const stream = jest.spyOn(File, "downloadFileAsync");
  const { api } = await servicesOf("dora");
  await deviceFiles.save((adapter) =>
    api.download(exportPhotoBook, { query: { brand: "Serra Alta" }, adapter }),
  );
  expect(stream.mock.calls).toMatchObject([
    [
      "https://api.agency.test/reports/photos.pdf?brand=Serra+Alta",
      {},
      { headers: { Authorization: "Bearer access", "Accept-Language": "en" } },
    ],
  ]);
  expect(shareAsync).toHaveBeenCalledWith((await stream.mock.results[0].value).uri);
});

test("a product list is asked for once a version, and stays until its next one has come", async () => {
  const { replies, names } = await keptFilesOf("eva");
  const noSignal = () => Promise.reject(new Error("No signal"));
  await replies.keep("coffee", "1", async () => ["Café"]);
  await replies.keep("coffee", "1", noSignal);
  await expect(replies.keep("coffee", "2", noSignal)).rejects.toThrow("No signal");
  expect(await replies.read("coffee")).toEqual(["Café"]);

  await replies.keep("coffee", "2", async () => ["Café", "Chá"]);
  expect(await replies.read("coffee")).toEqual(["Café", "Chá"]);
  expect(await names()).toHaveLength(1);
});
