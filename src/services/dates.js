const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ');

/** "6 Jan 2027", which reads the same way in every country. Starting Intl for it would slow the Saved list. */
export function formatDate(time) {
  const date = new Date(time);
  return `${date.getDate()} ${MONTHS[date.getMonth()]} ${date.getFullYear()}`;
}

const twoDigits = (number) => String(number).padStart(2, '0');

const clockOf = (date) => `${twoDigits(date.getHours())}:${twoDigits(date.getMinutes())}`;

/** "6 Jan 2027, 14:05" */
export const formatTime = (time) => `${formatDate(time)}, ${clockOf(new Date(time))}`;

/** "2027-01-06 14:05", which a spreadsheet reads as a date in any country. */
export function formatSortableTime(time) {
  const date = new Date(time);
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())} ${clockOf(date)}`;
}
