import * as v from 'valibot';

import type { ServiceAdapters } from '@/adapters/adapters';
import { type PhotoLink, photoLinkSchema } from '@/domain/records/photo_links';
import { createId } from '@/domain/records/record_ids';

import type { DeviceValue, DeviceValues } from './device_values';
import type { UserStorage } from './persistence/user_storage';

const attachmentSchema = v.object({
  id: v.string(),
  profileId: v.string(),
  /** Relative to the app's private directory. */
  localPath: v.string(),
  createdAt: v.string(),
});

export type Attachment = v.InferOutput<typeof attachmentSchema>;

export const ATTACHMENTS: DeviceValue<Attachment[]> = {
  name: 'attachments',
  schema: v.array(attachmentSchema),
  defaultValue: [],
};

export function definePhotoLinks(profileId: string): DeviceValue<PhotoLink[]> {
  return { name: 'photoLinks', profileId, schema: v.array(photoLinkSchema), defaultValue: [] };
}

/** Photos of paper records. They stay on this device. */
export class Attachments {
  constructor(
    private readonly adapters: Pick<ServiceAdapters, 'clock' | 'files'>,
    private readonly storage: UserStorage,
    private readonly deviceValues: DeviceValues,
  ) {}

  list(): Attachment[] {
    return this.deviceValues.get(ATTACHMENTS);
  }

  listLinks(profileId: string): PhotoLink[] {
    return this.deviceValues.get(definePhotoLinks(profileId));
  }

  async addLinks(profileId: string, links: readonly PhotoLink[]): Promise<void> {
    if (links.length > 0) {
      await this.deviceValues.update(definePhotoLinks(profileId), (storedLinks) => [
        ...storedLinks,
        ...links,
      ]);
    }
  }

  async removeLinks({ id, profileId }: Attachment): Promise<void> {
    await this.deviceValues.update(definePhotoLinks(profileId), (links) =>
      links.filter(({ attachmentId }) => attachmentId !== id),
    );
  }

  /** Copies the temporary image at `sourceUri` into the private directory. */
  add(profileId: string, sourceUri: string): Promise<Attachment> {
    return this.create({ id: createId(), profileId }, (path) =>
      this.adapters.files.copyFromUri(sourceUri, path),
    );
  }

  addFromBase64(photo: { id: string; profileId: string; base64: string }): Promise<Attachment> {
    return this.create(photo, (path) => this.adapters.files.writeBase64(path, photo.base64));
  }

  async remove(attachmentId: string): Promise<void> {
    const attachment = this.list().find(({ id }) => id === attachmentId);
    if (attachment) {
      await this.deleteFile(attachment.localPath);
      await this.deviceValues.update(ATTACHMENTS, (attachments) =>
        attachments.filter(({ id }) => id !== attachmentId),
      );
    }
  }

  async eraseProfile(profileId: string): Promise<void> {
    for (const attachment of this.list()) {
      if (attachment.profileId === profileId) {
        await this.remove(attachment.id);
      }
    }
  }

  private deleteFile(localPath: string): Promise<void> {
    return this.storage.enqueue(() => this.adapters.files.deleteFile(localPath));
  }

  private async create(
    { id, profileId }: Pick<Attachment, 'id' | 'profileId'>,
    writeFile: (path: string) => Promise<void>,
  ): Promise<Attachment> {
    await this.remove(id);
    // `id` can come from an imported file, so it is not used in the path.
    const localPath = await this.storage.enqueue(async () => {
      const path = `${this.storage.getDirectory()}/attachments/${createId()}.jpg`;
      await writeFile(path);
      return path;
    });
    const createdAt = new Date(this.adapters.clock.now()).toISOString();
    const attachment = { id, profileId, localPath, createdAt };
    try {
      await this.deviceValues.update(ATTACHMENTS, (attachments) => [...attachments, attachment]);
    } catch (error) {
      // Nothing would ever delete a file that the index lacks.
      await this.deleteFile(localPath);
      throw error;
    }
    return attachment;
  }
}
