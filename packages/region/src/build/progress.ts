import type { TaskName } from './build-thread';

/** In the order of a build, each with its usual share of the time. */
const STEPS: Partial<Record<TaskName, [title: string, share: number]>> = {
  readNodes: ['Reading points', 0.12],
  readWays: ['Reading streets and buildings', 0.14],
  readRelations: ['Reading areas', 0.06],
  buildPiece: ['Drawing the map and joining paths', 0.46],
  makeSites: ['Gathering streets and house numbers', 0.1],
  bindBooks: ['Indexing addresses', 0.06],
  joinTiles: ['Packing map tiles', 0.06],
};
const REPEAT_MS = 10_000;
/** An earlier estimate would be mostly the threads' start. */
const ESTIMATE_AFTER_MS = 5000;

function spoken(ms: number): string {
  return ms < 90_000 ? `${5 * Math.ceil(ms / 5000)} s` : `${Math.round(ms / 60_000)} min`;
}

/** Gives a line as each step begins, and now and then within a long one. */
export class Progress {
  private readonly start: number;
  private last: { title: string; at: number } | undefined;

  constructor(
    private readonly say?: (line: string) => void,
    private readonly now = (): number => performance.now(),
  ) {
    this.start = now();
  }

  tell(task: TaskName, doneShare: number): void {
    const step = STEPS[task];
    const at = this.now();
    if (!step || (step[0] === this.last?.title && at - this.last.at < REPEAT_MS)) return;
    const [title, share] = step;
    this.last = { title, at };
    const steps = Object.values(STEPS);
    const done = steps
      .slice(0, steps.indexOf(step))
      .reduce((sum, before) => sum + before[1], share * doneShare);
    const spent = at - this.start;
    const left =
      spent >= ESTIMATE_AFTER_MS && done > 0
        ? `, about ${spoken((spent * (1 - done)) / done)} left`
        : '';
    this.say?.(`${title}: ${Math.floor(100 * done)}%${left}`);
  }
}
