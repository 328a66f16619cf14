const SAMPLE_RATE = 22_050;
const STEP_SECONDS = 0.16;
const STEP_COUNT = 40;
const NOTE_SECONDS = 1.2;
const PEAK_AMPLITUDE = 0.95;

// [step, MIDI note]: a question and its answer in A major, high enough for a phone's loudspeaker.
// prettier-ignore
const MELODY = [
  [0, 81], [1, 88], [2, 85], [4, 88], [5, 90], [7, 88], [8, 85], [10, 83], [11, 85], [13, 88],
  [20, 81], [21, 88], [22, 85], [24, 88], [25, 93], [27, 90], [28, 88], [30, 85], [31, 83], [33, 81],
] as const;
// prettier-ignore
const ACCOMPANIMENT = [[0, 69], [4, 73], [8, 66], [13, 76], [20, 69], [24, 74], [28, 76], [33, 69]] as const;

// The vibration modes of a marimba bar, with a soft octave for warmth.
const PARTIALS = [
  { frequencyRatio: 1, gain: 1, decaySeconds: 0.17 },
  { frequencyRatio: 2, gain: 0.12, decaySeconds: 0.1 },
  { frequencyRatio: 3.98, gain: 0.35, decaySeconds: 0.04 },
];
const ECHOES = [
  { delaySeconds: 0, gain: 1 },
  { delaySeconds: 0.043, gain: 0.12 },
  { delaySeconds: 0.24, gain: 0.14 },
];
const ATTACK_SECONDS = 0.002;

function getNoteAmplitude(midiNote: number, seconds: number): number {
  const phase = 2 * Math.PI * 440 * 2 ** ((midiNote - 69) / 12) * seconds;
  let amplitude = 0;
  for (const { frequencyRatio, gain, decaySeconds } of PARTIALS) {
    amplitude += gain * Math.exp(-seconds / decaySeconds) * Math.sin(phase * frequencyRatio);
  }
  return amplitude * Math.min(1, seconds / ATTACK_SECONDS);
}

function getVoiceAmplitude(notes: readonly (readonly [number, number])[], seconds: number): number {
  let amplitude = 0;
  for (const [step, midiNote] of notes) {
    for (const { delaySeconds, gain } of ECHOES) {
      const elapsedSeconds = seconds - step * STEP_SECONDS - delaySeconds;
      if (elapsedSeconds >= 0 && elapsedSeconds < NOTE_SECONDS) {
        amplitude += gain * getNoteAmplitude(midiNote, elapsedSeconds);
      }
    }
  }
  return amplitude;
}

/** Encodes `samples` (-1 to 1) as mono 16-bit PCM, which both platforms accept as a notification sound. */
function encodeWav(samples: number[]): Buffer {
  const data = Buffer.alloc(samples.length * 2);
  samples.forEach((sample, index) => data.writeInt16LE(Math.round(sample * 0x7fff), index * 2));

  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + data.length, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE, 24);
  header.writeUInt32LE(SAMPLE_RATE * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(data.length, 40);
  return Buffer.concat([header, data]);
}

/** Returns a WAV file that ends in silence, so that it loops without a click. */
export function synthesizeRingtone(): Buffer {
  const samples = Array.from({ length: Math.round(STEP_COUNT * STEP_SECONDS * SAMPLE_RATE) }, (_, index) => {
    const seconds = index / SAMPLE_RATE;
    return getVoiceAmplitude(MELODY, seconds) + 0.5 * getVoiceAmplitude(ACCOMPANIMENT, seconds);
  });
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return encodeWav(samples.map((sample) => (sample / peak) * PEAK_AMPLITUDE));
}
