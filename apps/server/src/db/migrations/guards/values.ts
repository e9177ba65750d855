import type { Range } from '@breakfast/contract';
import type { DialectName } from '../../handle';
import { quote } from '../triggers';

/** A condition that an SQL value must meet, and the rest of the sentence "table.column must …". */
export interface Check {
  holds(value: string): string;
  must: string;
}

export const POSTGRES_HELPERS = `
  create function guard_json(value text) returns jsonb language plpgsql as $$
  begin return value::jsonb; exception when data_exception then return null; end $$;
  create function guard_is_date(value text) returns boolean language plpgsql as $$
  begin return to_char(to_date(value, 'YYYY-MM-DD'), 'YYYY-MM-DD') = value;
  exception when data_exception then return false; end $$;
`;

export const listOf = (values: readonly string[]): string => `(${values.map(quote).join(', ')})`;

export function orNull({ holds, must }: Check): Check {
  return { holds: (value) => `${value} is null or (${holds(value)})`, must };
}

export function oneOf(values: readonly string[]): Check {
  return { holds: (value) => `${value} in ${listOf(values)}`, must: `be ${values.join(' or ')}` };
}

export const FLAG: Check = { holds: (value) => `${value} in (0, 1)`, must: 'be 1 or 0' };

/** The checks that the two databases spell differently. SQLite stores a value of any type in any column. */
export class Values {
  private readonly isSqlite: boolean;

  constructor(dialect: DialectName) {
    this.isSqlite = dialect === 'sqlite';
  }

  private hasType(value: string, ...types: string[]): string {
    return this.isSqlite ? `typeof(${value}) in ${listOf(types)}` : 'true';
  }

  /** For a pattern of characters and bracketed classes, which both read alike. */
  matches(value: string, pattern: string): string {
    return `${value} ${this.isSqlite ? 'glob' : 'similar to'} '${pattern}'`;
  }

  whole({ min, max }: Range): Check {
    return {
      holds: (value) => `${this.hasType(value, 'integer')} and ${value} between ${min} and ${max}`,
      must: `be a whole number from ${min} to ${max}`,
    };
  }

  time(): Check {
    return { ...this.whole({ min: 0, max: 8.64e15 }), must: 'be milliseconds since 1970' };
  }

  degrees(limit: number): Check {
    return {
      holds: (value) =>
        `${this.hasType(value, 'real', 'integer')} and ${value} between -${limit} and ${limit}`,
      must: `be a number from -${limit} to ${limit}`,
    };
  }

  text({ min, max, multiline }: Range & { multiline?: boolean }): Check {
    const hasControls = (value: string): string =>
      this.isSqlite
        ? `${value} glob '*[' || char(1, 45, 31, 127, 45, 159) || ']*'`
        : `${value} ~ '[[:cntrl:]]'`;
    const newline = this.isSqlite ? 'char(10)' : 'chr(10)';
    return {
      holds: (value) =>
        `${this.hasType(value, 'text')} and length(trim(${value})) >= ${min} and length(${value}) <= ${max}
        and not (${hasControls(multiline ? `replace(${value}, ${newline}, '')` : value)})`,
      must: `be text of ${min} to ${max} characters, ${multiline ? 'with no control characters' : 'on one line'}`,
    };
  }

  phone(): Check {
    return {
      holds: (value) =>
        `${this.hasType(value, 'text')} and substr(${value}, 1, 1) = '+' and length(${value}) between 5 and 16
        and ltrim(substr(${value}, 2), '0123456789') = ''`,
      must: 'be a number like +390471123456',
    };
  }

  date(): Check {
    return {
      holds: (value) =>
        this.isSqlite ? `date(${value}, '+0 days') = ${value}` : `guard_is_date(${value})`,
      must: 'be a date like 2030-12-31',
    };
  }

  /** `item` is each element in turn. */
  private everyItem(value: string, holds: string): string {
    const [isList, items] = this.isSqlite
      ? [
          `case when typeof(${value}) = 'text' and json_valid(${value}) then json_type(${value}) = 'array' end`,
          `json_each(${value}) as item`,
        ]
      : [
          `jsonb_typeof(guard_json(${value})) = 'array'`,
          `jsonb_array_elements(guard_json(${value})) as item`,
        ];
    return `case when ${isList} then not exists (select 1 from ${items} where not coalesce(${holds}, false)) end`;
  }

  tags(names: readonly string[]): Check {
    const item = this.isSqlite ? 'item.atom' : "item #>> '{}'";
    return {
      holds: (value) => this.everyItem(value, `${item} in ${listOf(names)}`),
      must: `be a JSON list like ["${names[0]}"], chosen from ${names.join(', ')}`,
    };
  }

  hours(): Check {
    const field = (name: string): string =>
      this.isSqlite ? `json_extract(item.value, '$.${name}')` : `(item ->> '${name}')`;
    const isTime = (name: string): string =>
      `(${this.matches(field(name), '[01][0-9]:[0-5][0-9]')} or ${this.matches(field(name), '2[0-3]:[0-5][0-9]')})`;
    const isDay = this.isSqlite
      ? `json_type(item.value, '$.day') = 'integer' and ${field('day')} between 0 and 6`
      : "item -> 'day' in ('0', '1', '2', '3', '4', '5', '6')";
    const isInterval = `${isDay} and ${isTime('open')} and (${isTime('close')} or ${field('close')} = '24:00')`;
    return {
      holds: (value) =>
        this.everyItem(
          value,
          this.isSqlite ? `case when item.type = 'object' then ${isInterval} end` : isInterval,
        ),
      must: 'be a JSON list like [{"day":1,"open":"07:00","close":"12:30"}], where day 0 is Sunday',
    };
  }
}
