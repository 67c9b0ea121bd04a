import { useEffect, useState } from "react";
import { getToday } from "../utils/dates";
import { useAppStateListener } from "./useAppStateListener";

const CHECK_INTERVAL_MS = 30_000;

/** The local date, kept current across midnight and time-zone changes. */
export function useToday(): string {
  const [today, setToday] = useState(getToday);

  useAppStateListener("active", () => setToday(getToday()));

  useEffect(() => {
    const timer = setInterval(() => setToday(getToday()), CHECK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return today;
}
