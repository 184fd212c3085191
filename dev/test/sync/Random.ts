import { createHash } from 'node:crypto'

/** A sequence of random choices that `seed` determines. */
export class Random {
  private readonly seed: string
  private drawCount = 0

  constructor(seed: string) {
    this.seed = seed
  }

  /** Returns an integer from 0 to `limit` - 1. */
  drawInteger(limit: number): number {
    return createHash('sha256').update(`${this.seed}/${this.drawCount++}`).digest().readUInt32BE() % limit
  }

  /** Returns undefined if `items` is empty. */
  drawItem<Item>(items: readonly Item[]): Item {
    return items[this.drawInteger(items.length)]!
  }
}
