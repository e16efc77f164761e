import { expect, test } from "@jest/globals";
import { screen } from "@testing-library/react-native";
import { renderApp } from "./support/renderApp";

test("nobody signed in sees Sign in", async () => {
  await renderApp();
  expect(screen.getByLabelText("E-mail")).toBeOnTheScreen();
});

test("a link opens its screen", async () => {
  await renderApp({ role: "admin", path: "more" });
  expect(await screen.findByText("Vitrine Trade")).toBeOnTheScreen();
});
