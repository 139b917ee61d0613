// Predicates rather than yup schemas, because every stored record is checked at launch.
import { countCharacters } from './inputRules';

export type Rule = (value: unknown) => boolean;
export type FieldRules<T> = { [Field in keyof T]-?: Rule };

const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{1,3})?Z$/;

export function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

export const isBoolean: Rule = value => typeof value === 'boolean';
export const isNumber: Rule = value => Number.isFinite(value);
export const isText: Rule = value => typeof value === 'string' && value !== '';
export const isTimestamp: Rule = value =>
  typeof value === 'string' && TIMESTAMP_PATTERN.test(value) && !Number.isNaN(Date.parse(value));

export function allowNull(rule: Rule): Rule {
  return value => value === null || rule(value);
}

export function requireOneOf(options: readonly unknown[]): Rule {
  return value => options.includes(value);
}

export function requireNumber(min: number, max: number): Rule {
  return value => typeof value === 'number' && value >= min && value <= max;
}

export function requireInteger(min: number, max: number): Rule {
  const isInRange = requireNumber(min, max);
  return value => Number.isInteger(value) && isInRange(value);
}

export function requireText(maxLength: number): Rule {
  return value => typeof value === 'string' && value !== '' && countCharacters(value) <= maxLength;
}

export function requirePattern(pattern: RegExp): Rule {
  return value => typeof value === 'string' && pattern.test(value);
}

export function requireList(rule: Rule): Rule {
  return value => Array.isArray(value) && value.every(rule);
}

/** Throws a TypeError that names the first field of `value` to break its rule. */
export function assertFields<T>(value: unknown, rules: FieldRules<T>): asserts value is T {
  if (!isObject(value)) {
    throw new TypeError(`Expected an object, received ${typeof value}`);
  }
  for (const field in rules) {
    if (!rules[field](value[field])) {
      throw new TypeError(`Invalid ${field}: ${String(value[field])}`);
    }
  }
}

/** A copy of `value` with only the fields that `rules` names. */
export function pickFields<T>(value: NoInfer<T>, rules: FieldRules<T>): T {
  const picked = {} as T;
  for (const field in rules) {
    picked[field] = value[field];
  }
  return picked;
}
