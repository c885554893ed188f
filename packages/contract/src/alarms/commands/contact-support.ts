import { supportChannelSchema } from '../alarm';
import { defineCommand, record } from './define';

export const contactSupport = defineCommand({
  path: 'support-contact',
  summary: 'Note a call or e-mail to support in the history',
  access: 'user',
  fields: { channel: supportChannelSchema },
  typedField: null,
  refusal: () => null,
  conflict: null,
  apply: (alarm, { channel }, context) =>
    record(alarm, context, { kind: 'support_contacted', channel }),
});
