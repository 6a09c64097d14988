import type { Clipboard } from '@/adapters/clipboard';
import type { HapticEffect, Haptics } from '@/adapters/haptics';
import type { Links, MailDraft } from '@/adapters/links';
import type { SharedFile, Sharing } from '@/adapters/sharing';
import type { SplashScreen } from '@/adapters/splash_screen';

import type { FakeExportCache } from './fake_files';

interface FakeSharing extends Sharing {
  sharedFiles: (SharedFile & { fileName: string; text: string })[];
  sharedTexts: string[];
}

interface FakeLinks extends Links {
  openedUrls: string[];
  mailDrafts: MailDraft[];
  hasMailApp: boolean;
  systemSettingsOpenCount: number;
}

type FakeHaptics = Haptics & { playedEffects: HapticEffect[] };
type FakeSplashScreen = SplashScreen & { isVisible: boolean };

export function createFakeSharing(exportCache: FakeExportCache): FakeSharing {
  const sharing: FakeSharing = {
    sharedFiles: [],
    sharedTexts: [],
    async shareFile(file) {
      const entry = exportCache.entries.get(file.uri);
      if (!entry) {
        throw new Error(`uri "${file.uri}" is not in the export cache`);
      }
      sharing.sharedFiles.push({ ...file, ...entry });
    },
    shareText: async (text) => void sharing.sharedTexts.push(text),
  };
  return sharing;
}

export function createFakeLinks(): FakeLinks {
  const links: FakeLinks = {
    openedUrls: [],
    mailDrafts: [],
    hasMailApp: true,
    systemSettingsOpenCount: 0,
    async openWebPage(url) {
      const isHttps = url.startsWith('https://');
      if (isHttps) {
        links.openedUrls.push(url);
      }
      return isHttps;
    },
    async composeMail(draft) {
      if (links.hasMailApp) {
        links.mailDrafts.push(draft);
      }
      return links.hasMailApp;
    },
    async openSystemSettings() {
      links.systemSettingsOpenCount += 1;
    },
  };
  return links;
}

export function createFakeClipboard(): Clipboard {
  let currentText = '';
  return {
    readText: async () => currentText,
    async writeText(text) {
      currentText = text;
    },
  };
}

export function createFakeHaptics(): FakeHaptics {
  const playedEffects: HapticEffect[] = [];
  return { playedEffects, play: (effect) => void playedEffects.push(effect) };
}

export function createFakeSplashScreen(): FakeSplashScreen {
  const splashScreen: FakeSplashScreen = {
    isVisible: true,
    hide() {
      splashScreen.isVisible = false;
    },
  };
  return splashScreen;
}
