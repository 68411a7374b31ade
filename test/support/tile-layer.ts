import type { Pin } from '@urjapath/domain/pins';
import {
  decodeOutline,
  decodeTile,
  encodeOutline,
  patchTiles,
  pathOf,
  type PinEdit,
} from '@urjapath/domain/tiles';

export const put = (pin: Pin): PinEdit => ({ id: pin.id, path: pathOf(pin), pin });
export const remove = (pin: Pin): PinEdit => ({ ...put(pin), pin: null });

/** One layer of tiles, stored in memory as the writer would store them. */
export class Layer {
  readonly contents = new Map<string, string>();
  outlineText = '';
  reads = 0;

  get outline() {
    return decodeOutline(this.outlineText);
  }

  tile = (key: string) => decodeTile(this.contents.get(key)!);

  /** Returns the keys of the tiles that were written. */
  async apply(edits: PinEdit[]): Promise<string[]> {
    const { outline } = this;
    const written = await patchTiles(outline, edits, async (key) => {
      this.reads += 1;
      return this.contents.get(key)!;
    });
    for (const [key, content] of written) {
      if (content) this.contents.set(key, content);
      else this.contents.delete(key);
    }
    this.outlineText = encodeOutline(outline);
    return [...written.keys()];
  }
}
