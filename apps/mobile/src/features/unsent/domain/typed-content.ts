import type { Command } from '@/core/sync';

/** What the user typed into a write, if anything. */
export function typedTextOf(command: Command): string | undefined {
  if (command.kind === 'close') return command.resolutionNote;
  if (command.kind === 'report') return command.description;
  return 'text' in command ? command.text : undefined;
}

export function assetIdOf(command: Command): string | undefined {
  if ('entry' in command) return command.entry.assetId;
  return 'assetId' in command ? command.assetId : undefined;
}
