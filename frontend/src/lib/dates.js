import { formatDateTime } from '@quartermean/core';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

export function getTimestamp() {
  return new Date().toISOString();
}

/** Returns the calendar day in the device's time zone, as YYYY-MM-DD. */
export function formatLocalDate(date) {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function formatLocalTime(date) {
  return lightFormat(date, 'HH:mm');
}

/** Interprets a YYYY-MM-DD `day` and an HH:mm `time` in the device's time zone. */
export function parseLocalDateTime(day, time) {
  return parseISO(`${day}T${time}`);
}

/** @example formatTimestamp('2027-01-08T10:00:00Z') // '8 Jan 2027, 11:00' in Gdańsk */
export function formatTimestamp(timestamp) {
  const date = new Date(timestamp);
  return formatDateTime({ date: formatLocalDate(date), time: formatLocalTime(date) });
}
