import { jest } from "@jest/globals";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { renderRouter } from "expo-router/testing-library";
import { AppState, Platform } from "react-native";
import { ServicesContext } from "../../context/ServicesContext";

const appStateListeners = new Set();

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app, from the route at `initialUrl`, on the phone's services. */
export async function launchApp(phone, initialUrl = "/") {
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });

  const app = renderRouter("./app", {
    initialUrl,
    wrapper: ({ children }) => <ServicesContext value={phone}>{children}</ServicesContext>,
  });

  // React starts each step when the previous one has rendered: session, journal, sync, account.
  for (let step = 0; step < 4; step += 1) {
    await advanceTime();
  }
  return app;
}

export async function relaunchApp(phone) {
  screen.unmount();
  await advanceTime();
  return launchApp(phone);
}

export async function setAppState(state) {
  act(() => appStateListeners.forEach((listener) => listener(state)));
  await advanceTime();
}

export async function pressControl(name, role = "button") {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advanceTime();
}

export function pressTab(name) {
  return pressControl(name, Platform.select({ ios: "button", android: "tab" }));
}

export async function enterText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await advanceTime();
}
