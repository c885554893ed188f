export * from './accounts';
export * from './alarms/alarm';
export * from './alarms/api';
export * from './alarms/commands';
export {
  type Actor,
  type AlarmEventDetail,
  COMMAND_REFUSALS,
  type CommandContext,
  type CommandRefusal,
} from './alarms/commands/define';
export { isEscalated } from './alarms/commands/escalate';
export * from './alarms/fields';
export * from './alarms/handovers';
export * from './alarms/standing';
export * from './alerts/alert';
export * from './alerts/bundle';
export * from './alerts/message';
export * from './alerts/recipients';
export * from './alerts/roster';
export * from './alerts/wording';
export * from './api-version';
export * from './asset-row';
export * from './assets';
export * from './batch';
export * from './common';
export * from './documents';
export * from './endpoint';
export * from './feed';
export * from './feedback';
export * from './geometry';
export * from './group-by-value';
export * from './guides/api';
export * from './guides/graph';
export * from './guides/guide';
export * from './guides/readings';
export * from './guides/success-rate';
export * from './guides/translate';
export * from './guides/validate';
export * from './guides/walk';
export * from './kpis';
export * from './logbook';
export * from './media';
export * from './organisation';
export * from './phone-link';
export * from './planned-work';
export * from './points';
export * from './problems';
export * from './push';
export * from './read-tolerantly';
export * from './routing';
export * from './search';
export * from './sync';
export * from './text';
export * from './tracks';
export * from './work-orders';
