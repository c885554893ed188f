import type { Command } from '@/core/sync';

export function assetIdOf(command: Command): string | undefined {
  if ('entry' in command) return command.entry.assetId;
  return 'assetId' in command ? command.assetId : undefined;
}
