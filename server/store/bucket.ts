import { createHash } from 'node:crypto';

/** Sixteen bits of a hash: enough to find a row by an index, too few to tell what the text was. */
export const bucketOf = (text: string): number => createHash('sha256').update(text).digest().readUInt16BE();
