import { API_BASE, feedApi } from '@fault-tracker/contract';

const quote = (text: string) => `'${text.replaceAll("'", `'\\''`)}'`;

const NOW = '"$(date -u +%Y-%m-%dT%H:%M:%SZ)"';

/**
 * A POSIX shell command that sends one event. The shell dates and names the
 * event, so the command can be run again later.
 */
export function testCommand(
  origin: string,
  secret: string,
  event: { kind: string } & Record<string, string>,
): string {
  const fields = JSON.stringify(event).slice(1, -1);
  const body = [
    `{"events":[{${fields},"eventId":"test-${event.kind}-`,
    '","at":"',
    '"}]}',
  ];
  return [
    `curl ${quote(origin + API_BASE + feedApi.events.path)}`,
    `-H ${quote(`Authorization: Bearer ${secret}`)}`,
    `-H ${quote('Content-Type: application/json')}`,
    `-d ${body.map(quote).join(NOW)}`,
  ].join(' ');
}
