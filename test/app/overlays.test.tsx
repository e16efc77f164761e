import { expect, jest, test } from "@jest/globals";
import { act, render, screen } from "@testing-library/react-native";
import { Profiler, useState } from "react";
import { BackHandler } from "react-native";
import { Portal } from "react-native-paper";
import { TextField } from "../../components";
import { renderApp } from "./support/renderApp";
import { press, see, type } from "./support/user";

jest.mock("../../screens/Account/Lock/PinPad", () => ({
  PinPad() {
    throw new Error("Broken");
  },
}));

test("a crash in a dialog takes only its own screen", async () => {
  await renderApp({ role: "promoter", path: "profile" });
  const complaints = jest.spyOn(console, "error").mockImplementation(() => {});
  await press("App lock", "switch");
  complaints.mockRestore();
  await press("Try again");
  await see("Change password");
});

test("the phone's Back closes a menu or a dialog, and a screen reader finds nothing beneath them", async () => {
  const handlers = new Set();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_, handler) => {
    handlers.add(handler);
    return { remove: () => handlers.delete(handler) };
  });
  const back = () => act(async () => [...handlers].reverse().some((handler) => handler()));
  const { setOnline } = await renderApp({ role: "promoter", path: "profile" });
  await press("Delete my account");
  const heading = () => screen.queryByRole("heading", { name: "Delete my account" });

  await press("Menu");
  await screen.findByRole("menuitem", { name: "Sign out" });
  expect(heading()).toBeNull();
  await back();
  expect(screen.queryByRole("menuitem")).toBeNull();
  expect(heading()).toBeVisible();

  await setOnline(false);
  await press("Menu");
  await press("Sign out", "menuitem");
  await see("Sign out while offline?");
  expect(heading()).toBeNull();
  await back();
  expect(screen.queryByText("Sign out while offline?")).toBeNull();
  expect(heading()).toBeVisible();
});

test("a field in a portal is never handed its old text after a keystroke", async () => {
  let handed;
  const note = () => handed?.add(screen.getByLabelText("Code").props.value);
  function Form() {
    const [code, setCode] = useState("A");
    return (
      <Portal>
        <Profiler id="field" onRender={note}>
          <TextField label="Code" value={code} onChange={(text) => setCode(text.toUpperCase())} />
        </Profiler>
      </Portal>
    );
  }
  render(<Form />, { wrapper: Portal.Host });
  handed = new Set();
  await type("Code", "Ab");
  expect([...handed]).toEqual(["Ab", "AB"]);
});
