import { runInNewContext } from "node:vm";
import { expect, jest, test } from "@jest/globals";
import {
  createDocument,
  getDocument,
  listDocumentReaders,
  listDocuments,
} from "@shelftrail/domain/api/documents";
import { downloadMedia, uploadMedia } from "@shelftrail/domain/api/media";
import { MEGABYTE } from "@shelftrail/domain/limits";
import { act, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Platform } from "react-native";
import { pageOf } from "./support/places";
import { aUser, COMPANY, renderApp } from "./support/renderApp";
import { press, type } from "./support/user";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("react-native/Libraries/Core/Devtools/getDevServer", () => ({
  default: () => ({ url: "http://localhost:8081/" }),
}));

function aDocument(digit, fields) {
  const id = `00000000-0000-4000-8000-0000000000d${digit}`;
  const usual = {
    companyId: COMPANY.id,
    createdBy: aUser("admin").id,
    version: 1,
    mime: "application/pdf",
    bytes: 48_000,
    audience: "all",
    expiresAt: null,
    neededAtDoor: false,
  };
  return {
    id,
    fileUrl: `/media/${id}`,
    createdAt: "2026-03-02T12:00:00.000Z",
    ...usual,
    ...fields,
  };
}
const letter = aDocument(1, { title: "Entry letter", neededAtDoor: true });
const planogram = aDocument(2, { title: "Planogram", mime: "image/jpeg" });
const expired = aDocument(3, { title: "Carnival", expiresAt: "2020-02-26" });

async function openAsPromoter() {
  const app = await renderApp({
    role: "promoter",
    path: "my-documents",
    answers: [
      [listDocuments, pageOf(letter, planogram, expired)],
      [downloadMedia, new ArrayBuffer(8)],
    ],
  });
  await screen.findByText("Opens offline");
  return { ...app, kept: () => app.device.fileShelf.names(aUser("promoter").id) };
}

test("with no signal a door document opens and is marked read; one never downloaded is not", async () => {
  const { setOnline } = await openAsPromoter();
  expect(screen.queryByText("Carnival")).toBeNull();
  await setOnline(false);
  await press(/Planogram/);
  await screen.findByText(/isn't on the device yet/);
  await press("Back");
  await screen.findByText("2 unread");

  await press(/Entry letter/);
  const { source, onLoad, onMessage } = (await screen.findByTestId("pdf")).props;
  const shown = { type: "$$native_action", data: { actionId: "onShown", args: [] } };
  await act(async () =>
    Platform.OS === "ios" ? onLoad() : onMessage({ nativeEvent: { data: JSON.stringify(shown) } }),
  );
  expect(source.uri).toMatch(Platform.OS === "ios" ? /^file:.*\.pdf$/ : /PdfWebPage|\.html$/);
  await press("Back");
  await screen.findByText("1 unread");
});

test("a PDF that does not load says so and stays unread", async () => {
  await openAsPromoter();
  await press(/Entry letter/);
  const { onError } = (await screen.findByTestId("pdf")).props;
  await act(async () => onError());
  screen.getByText("This document can't be shown");
  await press("Back");
  await screen.findByText("2 unread");
});

if (Platform.OS === "android") {
  test("the PDF page is started again once its props have come, and only if they came late", async () => {
    await openAsPromoter();
    await press(/Entry letter/);
    const { injectedJavaScript } = (await screen.findByTestId("pdf")).props;
    const body = { innerHTML: "<script></script>", replaceChildren: jest.fn() };
    const page = {
      ReactNativeWebView: {},
      setTimeout: jest.fn(),
      document: { body, createRange: () => ({ createContextualFragment: String }) },
    };
    runInNewContext(injectedJavaScript, page);
    expect(body.replaceChildren).not.toHaveBeenCalled();

    page.ReactNativeWebView.injectedObjectJson = () => "{}";
    page.setTimeout.mock.lastCall[0]();
    runInNewContext(injectedJavaScript, page);
    expect(body.replaceChildren.mock.calls).toEqual([[body.innerHTML]]);
  });
}

test("an opened file is kept until it leaves the list, or its user signs out", async () => {
  const { server, services, kept } = await openAsPromoter();
  await press(/Planogram/);
  await screen.findByRole("button", { name: "Zoom in" });
  expect(await kept()).toHaveLength(2);

  server.answer(listDocuments, pageOf(letter));
  await act(() => services.queries.invalidate(["/documents"]));
  await screen.findByText("This document is no longer available");
  await waitFor(async () => expect(await kept()).toHaveLength(1));
  expect(server.sentTo(downloadMedia)).toHaveLength(2);

  await act(() => services.session.signOut());
  expect(await kept()).toEqual([]);
});

test("a file over the limit is refused unsent, and a retried save does not send the file again", async () => {
  const { server } = await renderApp({
    role: "supervisor",
    path: "documents",
    answers: [
      [listDocuments, pageOf(letter)],
      [getDocument, { ...letter, readCount: 0, audienceCount: 1 }],
      [
        listDocumentReaders,
        pageOf({ userId: aUser("promoter").id, name: "Ana Lima", photoUrl: null, readAt: null }),
      ],
      [uploadMedia, { ...planogram, url: planogram.fileUrl }],
      [createDocument, () => Promise.reject(new Error("Connection lost"))],
    ],
  });
  await press("Upload a document");
  getDocumentAsync.mockResolvedValue({
    assets: [{ uri: "file:///big.pdf", name: "big.pdf", size: 21 * MEGABYTE }],
  });
  await press("File");
  await screen.findByText(/The limit is 20 MB/);

  await press("Camera");
  await screen.findByRole("button", { name: "Choose another file" });
  await type("Title", "Planogram");
  await press("Upload");
  await screen.findByText(/Can't reach the server/);
  server.answer(createDocument, planogram);
  await press("Upload");
  await screen.findByText("Document shared");
  expect(server.sentTo(uploadMedia)).toHaveLength(1);
  expect(server.sentTo(createDocument)[1].body).toMatchObject({
    title: "Planogram",
    fileUrl: planogram.fileUrl,
  });

  await press(/Entry letter/);
  await screen.findByText("Ana Lima");
});
