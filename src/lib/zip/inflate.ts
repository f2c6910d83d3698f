import { Inflate } from 'fflate';

import { ZipError } from './format';
import type { ByteSource } from '../byteSource';

/** Deflate expands at most about a thousand times, which bounds the work of one step. */
const STEP_BYTES = 16 * 1024;
/** A block that is not compressed gives nothing until all of its 64 KiB have come. */
const SLACK_BYTES = 128 * 1024;

/** What the packed bytes unpack to. Read it in order, since going back starts over. */
export function inflated(packed: ByteSource, size: number): ByteSource {
  let stream = new InflatingStream(packed, size);
  return {
    size: () => size,
    async read(offset, length) {
      if (offset >= size) return new Uint8Array(0);
      if (offset < stream.position) stream = new InflatingStream(packed, size);
      while (stream.position < offset) {
        await stream.next(Math.min(STEP_BYTES, offset - stream.position));
      }
      return stream.next(Math.min(length, size - offset));
    },
  };
}

class InflatingStream {
  /** How many unpacked bytes have been taken. */
  position = 0;
  private packedPosition = 0;
  private untaken: Uint8Array = new Uint8Array(0);
  private isDamaged = false;
  private readonly inflater = new Inflate((piece) => (this.untaken = piece));

  constructor(
    private readonly packed: ByteSource,
    private readonly claimedSize: number,
  ) {}

  async next(length: number): Promise<Uint8Array> {
    // No real packer doubles its input. Without a limit, bytes that give nothing could take hours.
    const packedLimit = this.packedPosition + 2 * length + SLACK_BYTES;
    const bytes = new Uint8Array(length);
    let filled = 0;
    while (filled < length) {
      if (this.untaken.length === 0 && !this.isDamaged) {
        this.isDamaged = this.packedPosition > packedLimit || !(await this.step());
      }
      if (this.isDamaged) throw new ZipError('damaged');
      const taken = this.untaken.subarray(0, length - filled);
      this.untaken = this.untaken.subarray(taken.length);
      this.position += taken.length;
      bytes.set(taken, filled);
      filled += taken.length;
    }
    return bytes;
  }

  /** False when the packed bytes have run out, are not deflate, or give more than was claimed. */
  private async step(): Promise<boolean> {
    const piece = await this.packed.read(this.packedPosition, STEP_BYTES);
    if (piece.length === 0) return false;
    this.packedPosition += piece.length;
    try {
      this.inflater.push(piece);
    } catch {
      return false;
    }
    return this.position + this.untaken.length <= this.claimedSize;
  }
}
