import { createStore, type StoreApi } from "zustand/vanilla";

const LEVEL_COUNT = 44;

type MeterState = {
  /** The latest input levels from 0 to 1, oldest first. */
  levels: number[];
  elapsedSec: number;
};

export type MeterStore = StoreApi<MeterState>;

/** Kept outside React state, so that a metering sample re-renders only the component that selects it. */
export function createMeterStore(): MeterStore {
  return createStore<MeterState>(() => ({ levels: Array.from({ length: LEVEL_COUNT }, () => 0), elapsedSec: 0 }));
}
