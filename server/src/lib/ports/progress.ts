/** Shows how far a long command has come. */
export interface Progress {
  /** A new `step` ends the one before it. */
  show(step: string, done: number, total: number): void;
  say(message: string): void;
  stop(): void;
}
