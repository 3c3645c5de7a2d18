// Writes the two scan sounds: node scripts/makeSounds.js
import { writeFileSync } from 'node:fs';

const RATE = 16_000;
const FADE_SAMPLES = 60;

const tone = (hertz, ms, overtone = 0) => {
  const length = (RATE * ms) / 1000;
  return Array.from({ length }, (_, place) => {
    const angle = (2 * Math.PI * hertz * place) / RATE;
    const fade = Math.min(1, place / FADE_SAMPLES, (length - place) / FADE_SAMPLES);
    return fade * 0.6 * (Math.sin(angle) + overtone * Math.sin(3 * angle));
  });
};

// Mono, 16-bit PCM.
const wav = (samples) => {
  const file = Buffer.alloc(44 + samples.length * 2);
  file.write('RIFF    WAVEfmt ');
  file.writeUInt32LE(file.length - 8, 4);
  [16, 0x10001, RATE, RATE * 2, 0x100002].forEach((word, place) => file.writeUInt32LE(word, 16 + place * 4));
  file.write('data', 36);
  file.writeUInt32LE(samples.length * 2, 40);
  samples.forEach((sample, place) => file.writeInt16LE(Math.round(sample * 32767), 44 + place * 2));
  return file;
};

// The overtone lets a phone's small speaker carry the low note.
const buzz = tone(330, 130, 0.6);
const SOUNDS = { accepted: tone(2000, 70), refused: [...buzz, ...tone(0, 50), ...buzz] };

for (const [name, samples] of Object.entries(SOUNDS)) {
  writeFileSync(new URL(`../app/assets/sounds/${name}.wav`, import.meta.url), wav(samples));
}
