import { Mutex } from 'async-mutex'
import type { Database } from '@/shared/database'
import { createId } from '@/shared/lib'
import type { FileSystem, Unsubscribe } from '@/shared/services'
import { pruneLocalCopies } from '../api/localCopies'

/**
 * Owns the directories of local copies. A directory is written once under a new name and never changed,
 * so switching a `LocalCopy` row replaces an item atomically.
 */
export class ContentStorage {
  private readonly database: Database
  private readonly fileSystem: FileSystem
  private readonly rootDirectory: string
  private readonly reservedDirectories = new Set<string>()
  private readonly cleanupMutex = new Mutex()
  private retainCount = 0

  constructor(database: Database, fileSystem: FileSystem, contentDirectory: string) {
    this.database = database
    this.fileSystem = fileSystem
    this.rootDirectory = `${contentDirectory}/collateral`
  }

  /** Runs `operation` with a new directory, which is deleted afterwards unless a local copy refers to it. */
  async writeDirectory(operation: (directory: string) => Promise<void>): Promise<void> {
    const directory = `${this.rootDirectory}/${createId()}`
    this.reservedDirectories.add(directory)
    try {
      await operation(directory)
    } finally {
      this.reservedDirectories.delete(directory)
      await this.deleteUnusedContent()
    }
  }

  /** Defers the deletion of files until the returned function is called. */
  retainFiles(): Unsubscribe {
    this.retainCount += 1
    return () => {
      this.retainCount -= 1
      void this.deleteUnusedContent()
    }
  }

  /** Deletes unavailable items, replaced versions and partial downloads. The next call repeats a failed run. */
  deleteUnusedContent(): Promise<void> {
    return this.cleanupMutex.runExclusive(() => this.runCleanup()).catch(() => undefined)
  }

  private async runCleanup(): Promise<void> {
    const names = await this.fileSystem.listDirectory(this.rootDirectory)
    // Reservations are read before the rows, so that a download that commits in between is in one of the two.
    const candidates = names
      .map(name => `${this.rootDirectory}/${name}`)
      .filter(directory => !this.reservedDirectories.has(directory))
    const localCopies = await this.database.runTransaction(pruneLocalCopies)
    const usedDirectories = new Set(localCopies.map(localCopy => localCopy.path))
    for (const directory of candidates) {
      if (this.retainCount === 0 && !usedDirectories.has(directory)) {
        await this.fileSystem.deletePath(directory)
      }
    }
  }
}
