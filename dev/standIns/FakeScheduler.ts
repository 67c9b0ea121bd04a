import type { ReminderScheduler } from "../../services/reminderScheduler";
import { FakePermission } from "./FakePermission";

type SchedulerCall = { method: "schedule"; time: string } | { method: "cancel" };

export class FakeScheduler extends FakePermission implements ReminderScheduler {
  readonly calls: SchedulerCall[] = [];
  private hasUnreportedTap = false;
  private readonly tapListeners = new Set<() => void>();

  async schedule(time: string): Promise<void> {
    this.calls.push({ method: "schedule", time });
  }

  async cancel(): Promise<void> {
    this.calls.push({ method: "cancel" });
  }

  subscribeToTaps(listener: () => void): () => void {
    this.tapListeners.add(listener);
    if (this.hasUnreportedTap) {
      this.tapReminder();
    }
    return () => this.tapListeners.delete(listener);
  }

  /** A tap while the app is closed is reported to the first subscriber. */
  tapReminder(): void {
    this.hasUnreportedTap = this.tapListeners.size === 0;
    this.tapListeners.forEach((listener) => listener());
  }
}
