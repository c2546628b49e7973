// Creating a formatter is slow on Hermes, so the list shares these.
const TIME_FORMAT = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });
const DAY_FORMAT = new Intl.DateTimeFormat('en-US', { month: 'short', day: 'numeric' });
const DATE_FORMAT = new Intl.DateTimeFormat('en-US', {
  month: 'short',
  day: 'numeric',
  year: 'numeric',
});

/** Returns the time for today, "Yesterday", the day within this year, or else the full date. */
export function formatSavedDate(date, currentDate) {
  const yesterday = new Date(currentDate);
  yesterday.setDate(yesterday.getDate() - 1);

  if (date.toDateString() === currentDate.toDateString()) return TIME_FORMAT.format(date);
  if (date.toDateString() === yesterday.toDateString()) return 'Yesterday';
  return (date.getFullYear() === currentDate.getFullYear() ? DAY_FORMAT : DATE_FORMAT).format(date);
}
