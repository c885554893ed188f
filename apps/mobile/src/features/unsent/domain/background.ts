/** What the system does for the app while it is not on screen. */
export interface Background {
  /** Call as the bundle loads. The task resolves with whether all is sent. */
  defineTask(task: () => Promise<boolean>): void;
  /** Asks the system to run the task from time to time, when it has a network. */
  registerTask(): Promise<void>;
  /** Has the system say, after a delay, that work is unsent. There is one at most. */
  scheduleReminder(delayMs: number): Promise<void>;
  /** Takes the reminder back, also if it is already shown. */
  cancelReminder(): Promise<void>;
}
