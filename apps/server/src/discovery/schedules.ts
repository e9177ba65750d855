import { isKnownTimeZone, MINUTE_MS, Timetable, type Opening } from '@breakfast/contract';
import { storedMembers } from './json-bytes';

/** A timetable that is shared by every venue that keeps it, and so remembers whether it is open now. */
export class Schedule extends Timetable {
  users = 0;
  private presentMinute = -1;
  private openNow: boolean | null = null;

  constructor(
    opening: Opening,
    readonly json: string,
  ) {
    super(opening);
    if (!isKnownTimeZone(opening.timeZone))
      throw new RangeError(`Unknown time zone: ${opening.timeZone}`);
  }

  override isOpenNow(now: number): boolean | null {
    const minute = Math.floor(now / MINUTE_MS);
    if (this.presentMinute !== minute) {
      this.openNow = super.isOpenNow(now);
      this.presentMinute = minute;
    }
    return this.openNow;
  }
}

export class Schedules {
  private readonly byJson = new Map<string, Schedule>();

  take({ hours, specialDays, timeZone }: Opening): Schedule {
    const opening = { hours, specialDays, timeZone };
    const json = storedMembers(opening);
    let schedule = this.byJson.get(json);
    if (!schedule) {
      schedule = new Schedule(opening, json);
      this.byJson.set(json, schedule);
    }
    schedule.users++;
    return schedule;
  }

  release(schedule: Schedule): void {
    if (--schedule.users === 0) this.byJson.delete(schedule.json);
  }
}
