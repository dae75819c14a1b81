import { decryptNote } from '../../store/notes';

interface Timestamped {
  updatedAt: string;
}

export interface NoteCodec {
  noteKey: Uint8Array;
  encryptNote: (text: string) => string;
}

/** Returns `local` itself unless `incoming` is newer. */
export function pickNewer<Item extends Timestamped>(local: Item | undefined, incoming: Item): Item {
  return local && local.updatedAt >= incoming.updatedAt ? local : incoming;
}

interface NoteVersion extends Timestamped {
  cipher: string;
}

/**
 * Returns the ciphertext to keep. A note that cannot be decrypted never replaces an existing one. Where
 * there is none it is stored as it is, shows as unavailable, and a restore with the key fills it in.
 */
export function mergeNote(
  local: NoteVersion | undefined,
  incoming: NoteVersion & { text: string | null },
  codec: NoteCodec,
): string {
  const localCipher = local?.cipher ?? '';
  const isNewer = pickNewer(local, incoming) === incoming;
  if (incoming.text === null) return isNewer && localCipher === '' ? incoming.cipher : localCipher;
  if (incoming.text === '') return isNewer ? '' : localCipher;

  const localText = decryptNote(localCipher, codec.noteKey);
  // Equal timestamps with different texts arise when a restore without the key kept an older local note.
  const isCurrent = isNewer || incoming.updatedAt === local?.updatedAt;
  return localText === null || (isCurrent && localText !== incoming.text)
    ? codec.encryptNote(incoming.text)
    : localCipher;
}
