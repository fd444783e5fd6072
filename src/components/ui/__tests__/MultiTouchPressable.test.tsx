import { fireEvent, render, screen } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { MultiTouchPressable } from "../MultiTouchPressable";

function renderButton({ disabled = false } = {}) {
  const onPress = jest.fn();
  render(<MultiTouchPressable role="button" aria-label="Hold" disabled={disabled} onPress={onPress} />);
  return onPress;
}

function tapWithSecondFinger() {
  fireGestureHandler(getByGestureTestId("tap:Hold"));
}

/** The first finger reaches both the `Pressable` and the gesture. */
function tapWithFirstFinger() {
  fireEvent(screen.getByRole("button", { name: "Hold" }), "touchStart");
  fireEvent.press(screen.getByRole("button", { name: "Hold" }));
  fireGestureHandler(getByGestureTestId("tap:Hold"));
}

it("presses once for a tap by the first finger", () => {
  const onPress = renderButton();

  tapWithFirstFinger();

  expect(onPress).toHaveBeenCalledTimes(1);
});

it("presses for a second finger's tap that follows a first finger's tap", () => {
  const onPress = renderButton();
  tapWithFirstFinger();

  tapWithSecondFinger();

  expect(onPress).toHaveBeenCalledTimes(2);
});

it("ignores a second finger while it is disabled", () => {
  const onPress = renderButton({ disabled: true });

  tapWithSecondFinger();

  expect(onPress).not.toHaveBeenCalled();
});
