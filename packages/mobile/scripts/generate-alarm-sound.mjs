// Synthesises the alarm siren. Both native projects bundle the same WAV file.

import { writeFileSync } from 'node:fs';

const OUTPUT_URL = new URL(
  '../android/app/src/main/res/raw/alarm.wav',
  import.meta.url
);
const SAMPLE_RATE_HZ = 16_000;
// iOS plays a notification sound once, for at most 30 s. Android loops it.
const DURATION_SEC = 8;
const SWEEP_RATE_HZ = 2;
const CENTER_FREQUENCY_HZ = 1_100;
const SWEEP_DEPTH_HZ = 400;
const AMPLITUDE = 0.9 * 0x7fff;
const BYTES_PER_SAMPLE = 2;

/** Every frequency is a whole number of hertz, so the loop has no click. */
function getSample(timeSec) {
  const sweep = Math.sin(2 * Math.PI * SWEEP_RATE_HZ * timeSec);
  const phase =
    2 * Math.PI * CENTER_FREQUENCY_HZ * timeSec -
    (SWEEP_DEPTH_HZ / SWEEP_RATE_HZ) * sweep;
  // The third harmonic is where a phone's speaker is loudest.
  return Math.sin(phase) + Math.sin(3 * phase) / 3;
}

function createWavHeader(dataByteCount) {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Linear PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28);
  header.writeUInt16LE(BYTES_PER_SAMPLE, 32);
  header.writeUInt16LE(8 * BYTES_PER_SAMPLE, 34);
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}

const samples = Int16Array.from(
  { length: SAMPLE_RATE_HZ * DURATION_SEC },
  (_, index) => AMPLITUDE * getSample(index / SAMPLE_RATE_HZ)
);
writeFileSync(
  OUTPUT_URL,
  Buffer.concat([
    createWavHeader(samples.byteLength),
    Buffer.from(samples.buffer),
  ])
);
