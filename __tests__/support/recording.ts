import Slider from "@react-native-community/slider";
import { fireEvent, screen, within } from "@testing-library/react-native";
import { advanceTime, pressControl } from "./app";

export async function startRecording() {
  await pressControl("Record an entry");
  await pressControl(/Practice, drills/);
}

/** Goes from the Journal tab to the wellbeing step. */
export async function recordAudio(durationMs = 5_000) {
  await startRecording();
  await advanceTime(durationMs);
  await pressControl("Stop recording");
}

export function getSlider(label) {
  return within(screen.getByLabelText(label)).UNSAFE_getByType(Slider);
}

export function setSlider(label, value) {
  fireEvent(getSlider(label), "valueChange", value);
}

export function rateWellbeing() {
  for (const label of ["Sleep quality", "Soreness", "Nutrition", "Mental energy"]) {
    setSlider(label, 4);
  }
}

/** Goes from the Journal tab to the new entry's detail screen. */
export async function recordEntry() {
  await recordAudio();
  rateWellbeing();
  await pressControl("Save entry");
}
