// Writes the sound of a critical alarm: three rising pulses and a pause, over
// and over. iOS plays linear PCM of less than 30 seconds.
import { writeFileSync } from 'node:fs';

const RATE = 11_025;
const PITCHES_HZ = [784, 1047, 1397];
const PULSE_S = 0.25;
const ROUND_S = 1.25;
const ROUNDS = 12;

function sampleAt(seconds) {
  const pulses = (seconds % ROUND_S) / PULSE_S;
  const pitch = PITCHES_HZ[Math.floor(pulses)];
  if (!pitch) return 0;
  // Each pulse fades in and out, so that it does not click.
  const volume = Math.min(1, 4 * Math.sin(Math.PI * (pulses % 1)));
  const phase = 2 * Math.PI * pitch * seconds;
  return volume * (0.9 * Math.sin(phase) + 0.3 * Math.sin(3 * phase));
}

const samples = Int16Array.from(
  { length: Math.round(RATE * ROUND_S * ROUNDS) },
  (_, index) => 32_767 * sampleAt(index / RATE),
);

const header = Buffer.from('RIFF....WAVEfmt ....................data....');
header.writeUInt32LE(36 + samples.byteLength, 4);
header.writeUInt32LE(16, 16); // The format's length.
header.writeUInt16LE(1, 20); // Linear PCM.
header.writeUInt16LE(1, 22); // One channel.
header.writeUInt32LE(RATE, 24);
header.writeUInt32LE(2 * RATE, 28); // Bytes a second.
header.writeUInt16LE(2, 32); // Bytes a sample.
header.writeUInt16LE(16, 34); // Bits a sample.
header.writeUInt32LE(samples.byteLength, 40);

writeFileSync(
  new URL('../assets/sounds/critical_alarm.wav', import.meta.url),
  Buffer.concat([header, Buffer.from(samples.buffer)]),
);
