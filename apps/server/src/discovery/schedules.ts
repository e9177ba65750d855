import {
  isOpenAt,
  minuteOfWeek,
  weekSpans,
  type VenueSummary,
  type WeekSpan,
} from '@breakfast/contract';
import { jsonMembers } from './json-bytes';

/** A week of opening hours in a time zone, shared by every venue that keeps them. */
export class Schedule {
  users = 0;
  private checkedMinute = NaN;
  private open = false;

  constructor(
    readonly json: string,
    private readonly timeZone: string,
    private readonly spans: WeekSpan[],
  ) {}

  /** Null when the hours are unknown. `minute` is the start of a minute, in milliseconds. */
  isOpen(minute: number): boolean | null {
    if (this.spans.length === 0) return null;
    if (this.checkedMinute !== minute) {
      this.open = isOpenAt(this.spans, minuteOfWeek(this.timeZone, minute));
      this.checkedMinute = minute;
    }
    return this.open;
  }
}

export class Schedules {
  private readonly byJson = new Map<string, Schedule>();

  take({ hours, timeZone }: Pick<VenueSummary, 'hours' | 'timeZone'>): Schedule {
    const json = jsonMembers({ hours, timeZone });
    let schedule = this.byJson.get(json);
    if (!schedule) {
      schedule = new Schedule(json, timeZone, weekSpans(hours));
      this.byJson.set(json, schedule);
    }
    schedule.users++;
    return schedule;
  }

  release(schedule: Schedule): void {
    if (--schedule.users === 0) this.byJson.delete(schedule.json);
  }
}
