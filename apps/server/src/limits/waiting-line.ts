export interface Waiter {
  /** Whether it has waited too long, with this many in the line. If so it has been turned away. */
  givesUp(length: number): boolean;
  /** Its turn has come. It calls `leave` when it is done. */
  begin(leave: () => void): void;
}

interface LineOptions {
  /** How many may begin in one turn of the event loop. */
  perTurn: number;
  /** How many may be under way, as when they wait for a database. */
  atOnce: number;
  /** One that takes longer gives up its place, and carries on. */
  placeMs: number;
  /** How long `skipTurn` can keep the line still. */
  skipMs: number;
}

/** Lets work in a little at a time, so that the event loop turns quickly for whatever does not queue here. */
export class WaitingLine {
  private readonly waiting: Waiter[] = [];
  private begunThisTurn = 0;
  private underWay = 0;
  private lastLetInAt = 0;
  private isSkipping = false;
  private nextTurn?: NodeJS.Immediate;

  constructor(private readonly options: LineOptions) {}

  join(waiter: Waiter): void {
    if (this.waiting.length === 0 && this.hasRoom()) this.letIn(waiter);
    else this.waiting.push(waiter);
  }

  /** Lets nobody in at the end of this turn, so that the next comes sooner. */
  skipTurn(): void {
    this.isSkipping = performance.now() - this.lastLetInAt < this.options.skipMs;
  }

  private hasRoom(): boolean {
    return this.begunThisTurn < this.options.perTurn && this.underWay < this.options.atOnce;
  }

  private letIn(waiter: Waiter): void {
    this.lastLetInAt = performance.now();
    this.begunThisTurn++;
    this.underWay++;
    this.awaitTurn();
    let hasLeft = false;
    const leave = (): void => {
      if (hasLeft) return;
      hasLeft = true;
      clearTimeout(overdue);
      this.underWay--;
      if (this.waiting.length > 0) this.awaitTurn();
    };
    const overdue = setTimeout(leave, this.options.placeMs);
    waiter.begin(leave);
  }

  private awaitTurn(): void {
    this.nextTurn ??= setImmediate(() => {
      this.nextTurn = undefined;
      this.begunThisTurn = 0;
      if (this.isSkipping) {
        this.isSkipping = false;
        return this.awaitTurn();
      }
      while (this.hasRoom()) {
        const waiter = this.waiting.shift();
        if (!waiter) return;
        if (!waiter.givesUp(this.waiting.length)) this.letIn(waiter);
      }
    });
  }
}
