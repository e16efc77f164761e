import { expect } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";

/**
 * Fires an event, and lets React draw what its handler does after an `await`. Unlike
 * `fireEventAsync` it does not wait for the handler's end, which may hang on a question.
 */
export async function fire(element, event, ...data) {
  await act(async () => void fireEvent(element, event, ...data));
}

/** Of several controls with this name it takes the last, which is that of an open dialog. */
export const press = async (name, role = "button") =>
  fire((await screen.findAllByRole(role, { name })).at(-1), "press");

export const type = async (label, text) =>
  fire(await screen.findByLabelText(label), "changeText", text);

export async function see(...texts) {
  for (const text of texts) expect(await screen.findByText(text)).toBeOnTheScreen();
}
