// Synthesises the fire alert sounds into assets/sounds. Run: node scripts/generate-sounds.mjs
import { writeFileSync } from 'node:fs'

const OUTPUT_DIRECTORY = new URL('../assets/sounds/', import.meta.url)
const SAMPLE_RATE_HZ = 16000
// iOS rejects a notification sound of 30 s or more. 24 s is a whole number of every pattern's
// cycles, so that the file also loops without a gap.
const DURATION_SEC = 24
const PEAK_AMPLITUDE = 0.95 * 0x7fff
const FADE_SEC = 0.005
const BYTES_PER_SAMPLE = 2
const WAV_HEADER_BYTES = 44

function sampleSine(cycleCount) {
  return Math.sin(2 * Math.PI * cycleCount)
}

/** A square wave limited to harmonics below the Nyquist frequency. */
function sampleSquare(cycleCount) {
  return [1, 3, 5].reduce((sum, harmonic) => sum + sampleSine(harmonic * cycleCount) / harmonic, 0)
}

/** Gain of a tone that lasts `durationSec`, with short fades that prevent clicks. */
function computeGain(timeSec, durationSec) {
  return Math.max(0, Math.min(1, timeSec / FADE_SEC, (durationSec - timeSec) / FADE_SEC))
}

/** A linear sweep from 600 Hz to 1,500 Hz, once a second. */
function sampleSiren(timeSec) {
  const sweepTimeSec = timeSec % 1
  return computeGain(sweepTimeSec, 1) * sampleSquare(600 * sweepTimeSec + 450 * sweepTimeSec ** 2)
}

/** A motor-driven gong: inharmonic partials, struck 16 times a second for 2.6 s of every 3 s. */
function sampleBell(timeSec) {
  const strikeDecay = Math.exp(-14 * (timeSec % (1 / 16)))
  const partialSum = [980, 1563, 2710, 4120].reduce(
    (sum, frequencyHz, index) => sum + sampleSine(frequencyHz * timeSec) * strikeDecay ** (index + 1),
    0
  )
  return computeGain(timeSec % 3, 2.6) * Math.tanh(partialSum)
}

/** The temporal-three evacuation pattern at 520 Hz: three 0.5 s tones in every 4 s. */
function samplePulse(timeSec) {
  const gain = timeSec % 4 < 3 ? computeGain(timeSec % 1, 0.5) : 0
  return gain * sampleSquare(520 * timeSec)
}

/** Encodes `samples` as 16-bit mono PCM, normalised to PEAK_AMPLITUDE. */
function encodeWav(samples) {
  const dataBytes = samples.length * BYTES_PER_SAMPLE
  const wav = Buffer.alloc(WAV_HEADER_BYTES + dataBytes)
  wav.write('RIFF', 0)
  wav.writeUInt32LE(wav.length - 8, 4)
  wav.write('WAVEfmt ', 8)
  wav.writeUInt32LE(16, 16) // Format chunk size
  wav.writeUInt16LE(1, 20) // Linear PCM
  wav.writeUInt16LE(1, 22) // Channel count
  wav.writeUInt32LE(SAMPLE_RATE_HZ, 24)
  wav.writeUInt32LE(SAMPLE_RATE_HZ * BYTES_PER_SAMPLE, 28)
  wav.writeUInt16LE(BYTES_PER_SAMPLE, 32)
  wav.writeUInt16LE(BYTES_PER_SAMPLE * 8, 34)
  wav.write('data', 36)
  wav.writeUInt32LE(dataBytes, 40)

  const scale = PEAK_AMPLITUDE / samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)
  samples.forEach((sample, index) => {
    wav.writeInt16LE(Math.round(sample * scale), WAV_HEADER_BYTES + index * BYTES_PER_SAMPLE)
  })
  return wav
}

const SAMPLERS = { siren: sampleSiren, bell: sampleBell, pulse: samplePulse }

for (const [soundId, sampleSound] of Object.entries(SAMPLERS)) {
  const samples = Array.from({ length: SAMPLE_RATE_HZ * DURATION_SEC }, (_, index) =>
    sampleSound(index / SAMPLE_RATE_HZ)
  )
  writeFileSync(new URL(`fire_${soundId}.wav`, OUTPUT_DIRECTORY), encodeWav(samples))
}
