import type { ReminderScheduler } from "../../services/reminderScheduler";
import { FakePermission } from "./FakePermission";

type SchedulerCall = { method: "schedule"; time: string } | { method: "cancel" };

export class FakeScheduler extends FakePermission implements ReminderScheduler {
  readonly calls: SchedulerCall[] = [];
  private readonly tapListeners = new Set<() => void>();

  async schedule(time: string): Promise<void> {
    this.calls.push({ method: "schedule", time });
  }

  async cancel(): Promise<void> {
    this.calls.push({ method: "cancel" });
  }

  subscribeToTaps(listener: () => void): () => void {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  tapReminder(): void {
    this.tapListeners.forEach((listener) => listener());
  }
}
