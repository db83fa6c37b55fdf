export type RunningTimer = {
  title: string;
  /** Names the start time, as in "Running since 11:20". */
  caption: string;
  /** The user's `timerStartedAt`, which identifies the run. */
  startedAt: string;
};

/** Shows the running timer outside the app. */
export type TimerDisplay = {
  /** Null removes it. */
  showTimer: (timer: RunningTimer | null) => Promise<void>;
};
