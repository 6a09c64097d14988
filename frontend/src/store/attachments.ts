import * as v from 'valibot';

import type { PrivateFiles } from '@/adapters/private_files';
import type { Clock } from '@/adapters/clock';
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

/** Photos of paper records. They stay on this device. */
export class Attachments {
  constructor(
    private readonly adapters: { clock: Clock; files: PrivateFiles },
    private readonly storage: UserStorage,
    private readonly deviceValues: DeviceValues,
  ) {}

  list(): Attachment[] {
    return this.deviceValues.get(ATTACHMENTS);
  }

  find(attachmentId: string): Attachment | undefined {
    return this.list().find(({ id }) => id === attachmentId);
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
    const attachment = this.find(attachmentId);
    if (attachment) {
      await this.storage.enqueue(() => this.adapters.files.deleteFile(attachment.localPath));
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

  private async create(
    { id, profileId }: Pick<Attachment, 'id' | 'profileId'>,
    writeFile: (path: string) => Promise<void>,
  ): Promise<Attachment> {
    await this.remove(id);
    const localPath = await this.storage.enqueue(async () => {
      // `id` can come from an imported file, so it is not used in the path.
      const path = `${this.storage.getDirectory()}/attachments/${createId()}.jpg`;
      await writeFile(path);
      return path;
    });
    const createdAt = new Date(this.adapters.clock.now()).toISOString();
    const attachment = { id, profileId, localPath, createdAt };
    await this.deviceValues.update(ATTACHMENTS, (attachments) => [...attachments, attachment]);
    return attachment;
  }
}
