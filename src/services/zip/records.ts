import type { Bytes, ByteSource } from '@/services/files';
import { BadZipError } from './types';

export function demand(holds: boolean, fault: string): asserts holds {
    if (!holds) throw new BadZipError(fault);
}

/** A ZIP's numbers are unsigned, with the lowest byte first. */
export function numberAt(bytes: Bytes, at: number, length: number): number {
    demand(at + length <= bytes.length, 'A record is cut short');
    return bytes.subarray(at, at + length).reduceRight((sum, byte) => sum * 256 + byte, 0);
}

export function readRecord(zip: ByteSource, at: number, length: number): Promise<Bytes> {
    demand(at >= 0 && at + length <= zip.size, 'A record lies outside the archive');
    return zip.read(at, length);
}

/** In a field of four bytes, says that the value is in a ZIP64 record. */
export const SEE_ZIP64 = 0xffffffff;
