import { expect, jest, test } from "@jest/globals";
import { fireEvent, render, screen } from "@testing-library/react-native";
import { createRef } from "react";
import { Platform, ScrollView, TextInput } from "react-native";
import { useFieldInView } from "../../components/frame/useFieldInView";

const Page = ({ ref }) => <ScrollView testID="page" {...useFieldInView(ref)} />;

test("iOS is told to scroll to a field that the keyboard would cover, and only then", () => {
  const page = createRef();
  render(<Page ref={page} />);
  const view = screen.getByTestId("page");
  Object.assign(view.props.innerViewRef ?? {}, { current: "content" });
  jest
    .spyOn(TextInput.State, "currentlyFocusedInput")
    .mockReturnValue({ measureLayout: (_content, give) => give(0, 900, 320, 48) });
  const resize = (height) => fireEvent(view, "layout", { nativeEvent: { layout: { height } } });

  fireEvent.scroll(view, { nativeEvent: { contentOffset: { y: 500 } } });
  resize(600);
  resize(250);
  expect(page.current.scrollTo.mock.calls).toEqual(Platform.OS === "ios" ? [[{ y: 728 }]] : []);
});
