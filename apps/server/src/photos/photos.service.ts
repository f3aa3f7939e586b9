import { hash, randomUUID } from 'node:crypto';
import { DAY_MS, type Photo, type PhotoSize } from '@kievit/domain';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { maySeePhoto } from '../access/visibility.ts';
import { Clock } from '../core/clock.ts';
import { Jobs, type Job } from '../core/jobs.ts';
import { Database, sql, type Sql, type Transaction } from '../database/database.ts';
import { invalid, notFound } from '../http/refusal.ts';
import { PhotoFiles } from './photo-files.ts';

const KEEP_UNUSED_MS = 30 * DAY_MS;

@Injectable()
export class PhotosService {
  private readonly removeFiles: Job<{ paths: string[] }>;

  constructor(
    private readonly database: Database,
    private readonly files: PhotoFiles,
    private readonly clock: Clock,
    jobs: Jobs,
  ) {
    this.removeFiles = jobs.define(
      'remove-photo-files',
      z.object({ paths: z.array(z.string()) }),
      async ({ paths }) => {
        for (const path of paths) await files.remove(path);
      },
    );
    jobs.schedule('remove-unused-photos', '40 2 * * *', () =>
      database.transaction((tx) => this.removeUnused(tx, sql`p.uploaded_at < ${clock.ago(KEEP_UNUSED_MS)}`)),
    );
  }

  /** Idempotent for the same `userId` and bytes until the photo is attached. */
  async store(userId: string, upload: Buffer): Promise<Photo> {
    const id = randomUUID();
    const path = this.files.pathOf(userId, id);
    const { width, height } = await this.files.write(path, upload);
    const photo = await this.database.row<Photo>(sql`
      INSERT INTO photo (id, user_id, upload_hash, path, width, height, uploaded_at)
      SELECT ${id}, id, ${hash('sha256', upload, 'buffer')}, ${path}, ${width}, ${height}, ${this.clock.now()}
      FROM app_user WHERE id = ${userId} AND deletion_requested_at IS NULL FOR SHARE
      ON CONFLICT (user_id, upload_hash) DO UPDATE SET uploaded_at = excluded.uploaded_at
      RETURNING id, width, height`);
    if (photo?.id !== id) await this.files.remove(path);
    if (!photo) throw notFound('account');
    return photo;
  }

  async fileFor(viewerId: string, id: string, size: PhotoSize): Promise<string> {
    const [photo] = await this.database.prepared<{ path: string }>(
      sql`SELECT p.path FROM photo p WHERE p.id = ${id} AND ${maySeePhoto(viewerId, 'p')}`,
    );
    if (!photo) throw notFound('photo');
    return this.files.fileOf(photo.path, size);
  }

  /** Call before attaching a photo: checks that it is the user's own, and keeps it until the commit. */
  async claim(tx: Transaction, userId: string, id: string): Promise<void> {
    // A later upload of the same bytes becomes a separate photo, with the visibility of its own sighting.
    const photo = await tx.row(
      sql`UPDATE photo SET upload_hash = NULL WHERE id = ${id} AND user_id = ${userId} RETURNING id`,
    );
    if (!photo) throw invalid('unknown_photo', `photoId ${id} is not a photo that the caller uploaded.`);
  }

  /** Call after detaching photos: removes those that nothing else shows. */
  async release(tx: Transaction, ...ids: (string | null)[]): Promise<void> {
    if (ids.some(Boolean)) await this.removeUnused(tx, sql`p.id = ANY (${ids}::uuid[])`);
  }

  private async removeUnused(tx: Transaction, which: Sql): Promise<void> {
    const isUnused = sql`${which}
      AND NOT EXISTS (SELECT FROM sighting WHERE photo_id = p.id)
      AND NOT EXISTS (SELECT FROM app_user WHERE avatar_id = p.id)`;
    // Locking first lets the delete see a use that committed while it waited.
    await tx.rows(sql`SELECT FROM photo p WHERE ${isUnused} FOR UPDATE`);
    const removed = await tx.rows<{ path: string }>(
      sql`DELETE FROM photo p WHERE ${isUnused} RETURNING path`,
    );
    if (removed.length > 0) await this.removeFiles.add(tx, { paths: removed.map(({ path }) => path) });
  }
}
