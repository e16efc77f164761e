import { expect, jest, test } from "@jest/globals";
import { fireEvent, render, screen } from "@testing-library/react-native";
import ScrollArea from "../../components/frame/ScrollArea";

jest.mock("../../components/frame/usePullToRefresh", () => ({ usePullToRefresh() {} }));

test("a scrolling area keeps the typed field above the keyboard and its buttons, whatever else it measures", () => {
  const onLayout = jest.fn();
  render(<ScrollArea testID="page" onLayout={onLayout} />);
  const view = screen.getByTestId("page");
  fireEvent(view, "layout", { nativeEvent: { layout: { height: 250 } } });
  expect(onLayout).toHaveBeenCalledTimes(1);
  expect(view.props.bottomOffset).toBeGreaterThan(48);
});
