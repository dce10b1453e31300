const BYTES_PER_SAMPLE = Float32Array.BYTES_PER_ELEMENT;

/** Encodes samples as little-endian float32, which is several times faster to store than real[]. */
export function encodeWaveform(waveform: number[]): Buffer {
  const buffer = Buffer.alloc(waveform.length * BYTES_PER_SAMPLE);
  waveform.forEach((sample, index) => buffer.writeFloatLE(sample, index * BYTES_PER_SAMPLE));
  return buffer;
}

export function decodeWaveform(buffer: Buffer): number[] {
  return Array.from({ length: buffer.length / BYTES_PER_SAMPLE }, (_, index) =>
    buffer.readFloatLE(index * BYTES_PER_SAMPLE),
  );
}
