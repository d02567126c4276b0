import { Presets, SingleBar } from 'cli-progress';
import type { Progress } from '../lib/ports/progress';

const STEP_WIDTH = 18;

/** A bar on a terminal; in a log, one line a step. */
export function createProgressBar(stream: NodeJS.WriteStream): Progress {
  const bar = new SingleBar(
    { stream, format: '{step} {bar} {percentage}%', barsize: 30, linewrap: true },
    Presets.shades_classic,
  );
  let current: string | undefined;

  function stop(): void {
    bar.stop();
    current = undefined;
  }

  return {
    show(step, done, total) {
      if (step !== current) {
        stop();
        current = step;
        if (stream.isTTY) bar.start(total, done, { step: step.padEnd(STEP_WIDTH) });
        else stream.write(`${step}…\n`);
      }
      bar.update(done);
    },
    say(message) {
      stop();
      stream.write(`${message}\n`);
    },
    stop,
  };
}
